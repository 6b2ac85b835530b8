import type { AccessLevel, Endpoint } from "@decivino/common";
import { csvFileSchema, errorResponseSchema } from "@decivino/validators";
import type { RouteConfig } from "@hono/zod-openapi";
import type { z } from "zod";
import type { BodyMediaType } from "../http/request-input";

export const BEARER_SCHEME_NAME = "session";
const BINARY_SCHEMA = { type: "string", format: "binary" } as const;
export const HTML_CONTENT = { "text/html": { schema: { type: "string" } } } as const;

/** Pages and files, which the client does not call, have these further options. */
export type RouteDeclaration = Endpoint & {
  /** For path parameters that are not record IDs. */
  params?: z.ZodObject;
  /** Defaults to JSON. */
  bodyMediaType?: BodyMediaType;
  /** Documents the responses that the handler builds itself. */
  customResponses?: RouteConfig["responses"];
};

export function describeRequestBody({
  body,
  bodyMediaType = "application/json",
  maxUploadBytes,
}: RouteDeclaration): RouteConfig["request"] {
  if (body) return { body: { required: true, content: { [bodyMediaType]: { schema: body } } } };
  if (!maxUploadBytes) return {};
  return { body: { required: true, content: { "*/*": { schema: BINARY_SCHEMA } } } };
}

export function describeFileResponse(contentType: string): RouteConfig["responses"] {
  const mediaType = contentType.replace(/;.*/, "");
  return { 200: { description: "Success", content: { [mediaType]: { schema: BINARY_SCHEMA } } } };
}

function describeResults({
  response,
  status = 200,
  alternateResponse,
}: Endpoint): RouteConfig["responses"] {
  if (!response) return { 204: { description: "Success" } };
  if (response === csvFileSchema) return describeFileResponse("text/csv");

  const content = { "application/json": { schema: response } };
  const responses = { [status]: { description: "Success", content } };
  if (!alternateResponse) return responses;

  const errorContent = {
    "application/json": { schema: response.or(errorResponseSchema) },
    ...HTML_CONTENT,
  };
  return {
    ...responses,
    [alternateResponse.status]: {
      description: alternateResponse.description,
      content: alternateResponse.status < 400 ? content : errorContent,
    },
  };
}

export function describeResponses(route: RouteDeclaration): RouteConfig["responses"] {
  return {
    ...(route.customResponses ?? describeResults(route)),
    default: {
      description: "Error",
      content: { "application/json": { schema: errorResponseSchema }, ...HTML_CONTENT },
    },
  };
}

export function describeSecurity(access: AccessLevel): RouteConfig["security"] {
  if (access === "public") return [];
  const bearerRequirement = { [BEARER_SCHEME_NAME]: [] };
  return access === "personalized" ? [{}, bearerRequirement] : [bearerRequirement];
}
