import type { BackendDependencies } from "../dependencies";
import { createResponse } from "../http/responses";
import { defineRoute, type Route, type RouteRequest } from "./define-route";
import { describeFileResponse, type RouteDeclaration } from "./route-documentation";

type FileDeclaration = Pick<RouteDeclaration, "path" | "summary" | "params" | "query"> & {
  contentType: string;
  headers?: Record<string, string>;
};

type FileContent = string | Uint8Array<ArrayBuffer>;

const FILE_DEFAULTS = { method: "get", access: "public" } as const;

export function defineFileRoute<const Declaration extends FileDeclaration>(
  route: Declaration,
  loadFile: (
    dependencies: BackendDependencies,
    request: RouteRequest<Declaration & typeof FILE_DEFAULTS>,
  ) => FileContent | Promise<FileContent>,
): Route {
  const headers = { "Content-Type": route.contentType, ...route.headers };
  return defineRoute<Declaration & typeof FILE_DEFAULTS>(
    { ...route, ...FILE_DEFAULTS, customResponses: describeFileResponse(route.contentType) },
    async (dependencies, request) =>
      createResponse(request.context, await loadFile(dependencies, request), { headers }),
  );
}
