import {
  PATH_PARAMETER_PATTERN,
  type EndpointResult,
  type GuestAccessLevel,
  type PathParameterNames,
} from "@decivino/common";
import { idSchema, LIMITS } from "@decivino/validators";
import type { MiddlewareHandler } from "hono";
import { z } from "zod";
import type { ActiveSession } from "../controllers/sessions.controller";
import type { BackendDependencies } from "../dependencies";
import { SerializedJson } from "../derived-data/serialized-json";
import type { App, AppContext } from "../http/app-context";
import { parseInput, readBody, readQuery } from "../http/request-input";
import { createJsonResponse, createResponse } from "../http/responses";
import { createAccessMiddleware } from "../middleware/access.middleware";
import { createBodyMiddleware } from "../middleware/body.middleware";
import { createUploadMiddleware } from "../middleware/upload.middleware";
import {
  describeRequestBody,
  describeResponses,
  describeSecurity,
  type RouteDeclaration,
} from "./route-documentation";

export type RouteRequest<Declaration extends RouteDeclaration> = {
  /** An upload is read from `context.req`. */
  context: AppContext;
  session: Declaration["access"] extends GuestAccessLevel
    ? ActiveSession | undefined
    : ActiveSession;
  params: Declaration extends { params: infer Schema }
    ? z.output<Schema>
    : Record<PathParameterNames<Declaration["path"]>[number], string>;
  query: z.output<Declaration["query"]>;
  body: z.output<Declaration["body"]>;
};

type RouteResult<Declaration> =
  EndpointResult<Declaration> | SerializedJson<EndpointResult<Declaration>> | Response;

/** Registers one route on the app. */
export type Route = (app: App, dependencies: BackendDependencies) => void;

function createIdParamsSchema(path: string): z.ZodObject | undefined {
  const entries = Array.from(
    path.matchAll(PATH_PARAMETER_PATTERN),
    ([, name]) => [String(name), idSchema] as const,
  );
  return entries.length === 0 ? undefined : z.object(Object.fromEntries(entries));
}

function createMiddleware(
  dependencies: BackendDependencies,
  { access, body, maxUploadBytes }: RouteDeclaration,
): MiddlewareHandler[] {
  const middleware: MiddlewareHandler[] = [];
  if (access !== "public") middleware.push(createAccessMiddleware(dependencies, access));
  if (maxUploadBytes) middleware.push(createUploadMiddleware(maxUploadBytes));
  else if (body) middleware.push(createBodyMiddleware(LIMITS.jsonBodyBytes));
  return middleware;
}

function serializeResult(
  context: AppContext,
  { response, status }: Pick<RouteDeclaration, "response" | "status">,
  result: unknown,
): Response {
  if (result instanceof SerializedJson) return createJsonResponse(context, result.text, { status });
  if (result instanceof Response) return result;
  if (!response) return createResponse(context, null, { status: 204 });
  return createJsonResponse(context, JSON.stringify(response.parse(result)), { status });
}

export function defineRoute<const Declaration extends RouteDeclaration>(
  route: Declaration,
  handleRequest: (
    dependencies: BackendDependencies,
    request: RouteRequest<Declaration>,
  ) => NoInfer<RouteResult<Declaration> | Promise<RouteResult<Declaration>>>,
): Route {
  const { method, path, summary, access, query, body, bodyMediaType, response, status } = route;
  const params = route.params ?? createIdParamsSchema(path);
  // Hono's validators parse asynchronously, which cannot use a compiled schema.
  const [querySchema, paramsSchema, responseSchema] = [query, params, response].map(
    (schema) => schema && z.compile(schema),
  );
  const resultFormat = { response: responseSchema, status };
  return (app, dependencies) => {
    app.openAPIRegistry.registerPath({
      method,
      path,
      summary,
      "x-access": access,
      security: describeSecurity(access),
      request: { params, query, ...describeRequestBody(route) },
      responses: describeResponses(route),
    });
    const paths = [path.replace(PATH_PARAMETER_PATTERN, ":$1")];
    app.on(method, paths, ...createMiddleware(dependencies, route), async (context: AppContext) => {
      // The middleware and the schemas establish these types.
      const request = {
        context,
        session: context.get("session"),
        query: querySchema && parseInput(querySchema, readQuery(context)),
        params: paramsSchema && parseInput(paramsSchema, context.req.param()),
        body: body && parseInput(body, await readBody(context, bodyMediaType)),
      } as RouteRequest<Declaration>;
      return serializeResult(context, resultFormat, await handleRequest(dependencies, request));
    });
  };
}
