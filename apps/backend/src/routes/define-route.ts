import { errorResponseSchema, LIMITS } from "@decivino/validators";
import type { RouteConfig } from "@hono/zod-openapi";
import type { Context, MiddlewareHandler } from "hono";
import { z } from "zod";
import type { ActiveSession } from "../controllers/sessions.controller";
import type { BackendDependencies } from "../dependencies";
import type { App, AppContext, AppEnvironment } from "../http/app-context";
import { createJsonResponse, createResponse } from "../http/responses";
import { createParameterParser } from "../http/url-parameters";
import {
  createAccessMiddleware,
  type AccessLevel,
  type GuestAccessLevel,
} from "../middleware/access.middleware";
import { createBodyLimitMiddleware, createUploadMiddleware } from "../middleware/body.middleware";
import { SerializedJson } from "../models/serialized-json";

export const BEARER_SCHEME_NAME = "session";
export const BINARY_SCHEMA = { type: "string", format: "binary" } as const;
export const HTML_CONTENT = { "text/html": { schema: { type: "string" } } } as const;

type RouteDeclaration<
  Access = AccessLevel,
  Params = z.ZodObject,
  Query = z.ZodObject,
  Body = z.ZodType,
  Result = z.ZodType,
> = {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** In OpenAPI notation: `/venues/{id}`. */
  path: string;
  summary: string;
  /** Both documents and enforces who may call the route. */
  access: Access;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Defaults to JSON. */
  bodyMediaType?: "application/json" | "application/x-www-form-urlencoded";
  /** Accepts a raw body of any Content-Type, which the handler reads from `context.req`. */
  maxUploadBytes?: number;
  /** Properties that this schema does not name are removed. Without a schema the status is 204. */
  response?: Result;
  status?: 200 | 201;
  /** Documents the responses that the handler builds itself. */
  customResponses?: RouteConfig["responses"];
};

type RouteRequest<Access, Params, Query, Body> = {
  context: AppContext;
  session: Access extends GuestAccessLevel ? ActiveSession | undefined : ActiveSession;
  params: z.output<Params>;
  query: z.output<Query>;
  body: z.output<Body>;
};

type RouteResult<Result> = z.output<Result> | SerializedJson<z.output<Result>> | Response;

type ValidatedContext = Context<AppEnvironment, string, { out: Record<"json" | "form", unknown> }>;

/** Registers one route on the app. */
export type Route = (app: App, dependencies: BackendDependencies) => void;

function describeRequestBody({
  body,
  bodyMediaType = "application/json",
  maxUploadBytes,
}: RouteDeclaration): RouteConfig["request"] {
  if (body) return { body: { required: true, content: { [bodyMediaType]: { schema: body } } } };
  if (!maxUploadBytes) return {};
  return { body: { required: true, content: { "*/*": { schema: BINARY_SCHEMA } } } };
}

function describeResponses(route: RouteDeclaration): RouteConfig["responses"] {
  const { response, status = 200, customResponses } = route;
  const responses = { ...customResponses };
  if (response) {
    responses[status] = {
      description: "Success",
      content: { "application/json": { schema: response } },
    };
  } else if (!customResponses) {
    responses[204] = { description: "Success" };
  }
  responses.default = {
    description: "Error",
    content: { "application/json": { schema: errorResponseSchema }, ...HTML_CONTENT },
  };
  return responses;
}

function describeSecurity(access: AccessLevel): RouteConfig["security"] {
  if (access === "public") return [];
  const bearerRequirement = { [BEARER_SCHEME_NAME]: [] };
  return access === "personalized" ? [{}, bearerRequirement] : [bearerRequirement];
}

function createMiddleware(
  dependencies: BackendDependencies,
  { access, body, maxUploadBytes }: RouteDeclaration,
): MiddlewareHandler[] {
  const middleware: MiddlewareHandler[] = [];
  if (access !== "public") middleware.push(createAccessMiddleware(dependencies, access));
  if (body) middleware.push(createBodyLimitMiddleware(LIMITS.jsonBodyBytes));
  if (maxUploadBytes) middleware.push(...createUploadMiddleware(maxUploadBytes));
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

export function defineRoute<
  Access extends AccessLevel,
  Params extends z.ZodObject = never,
  Query extends z.ZodObject = never,
  Body extends z.ZodType = never,
  Result extends z.ZodType = z.ZodVoid,
>(
  route: RouteDeclaration<Access, Params, Query, Body, Result>,
  handleRequest: (
    dependencies: BackendDependencies,
    request: RouteRequest<Access, Params, Query, Body>,
  ) => RouteResult<Result> | Promise<RouteResult<Result>>,
): Route {
  const { method, path, summary, access, params, query, response, status } = route;
  const parseQuery = createParameterParser("query", query);
  const parseParams = createParameterParser("path", params);
  const resultFormat = { response: response && z.compile(response), status };
  const bodyDescription = describeRequestBody(route);
  return (app, dependencies) => {
    const config: RouteConfig = {
      method,
      path,
      summary,
      "x-access": access,
      security: describeSecurity(access),
      responses: describeResponses(route),
    };
    app.openAPIRegistry.registerPath({ ...config, request: { params, query, ...bodyDescription } });

    const middleware = createMiddleware(dependencies, route);
    const handlerConfig: RouteConfig = {
      ...config,
      request: bodyDescription,
      middleware,
      hide: true,
    };
    app.openapi(handlerConfig, async (context: ValidatedContext) => {
      // The middleware, the parsers and the body validator establish these types.
      const request = {
        context,
        session: context.get("session"),
        query: parseQuery(context.req),
        params: parseParams(context.req),
        body: context.req.valid("json") ?? context.req.valid("form"),
      } as RouteRequest<Access, Params, Query, Body>;
      return serializeResult(context, resultFormat, await handleRequest(dependencies, request));
    });
  };
}
