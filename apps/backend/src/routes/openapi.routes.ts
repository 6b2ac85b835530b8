import { z } from "zod";
import type { BackendDependencies } from "../dependencies";
import { SerializedJson } from "../derived-data/serialized-json";
import type { App } from "../http/app-context";
import { defineRoute } from "./define-route";
import { BEARER_SCHEME_NAME } from "./route-documentation";

export function registerOpenApiRoute(app: App, dependencies: BackendDependencies): void {
  app.openAPIRegistry.registerComponent("securitySchemes", BEARER_SCHEME_NAME, {
    type: "http",
    scheme: "bearer",
  });

  let documentJson: string | undefined;
  const registerRoute = defineRoute(
    {
      method: "get",
      path: "/openapi.json",
      summary: "Get this document",
      access: "public",
      response: z.looseObject({ openapi: z.string() }),
    },
    ({ config }) => {
      documentJson ??= JSON.stringify(
        app.getOpenAPI31Document({
          openapi: "3.1.0",
          info: { title: "Decivino API", version: "1" },
          servers: [{ url: config.publicUrl }],
        }),
      );
      return new SerializedJson(documentJson);
    },
  );
  registerRoute(app, dependencies);
}
