import type { ErrorResponse } from "@decivino/validators";
import type { Context, ErrorHandler } from "hono";
import { accepts } from "hono/accepts";
import { HTTPException } from "hono/http-exception";
import type { Logger } from "pino";
import type { z } from "zod";
import { RequestError } from "../errors";
import { isBodyTruncated } from "../http/connection-state";
import { createJsonResponse, getErrorResponseOptions } from "../http/responses";
import { createErrorPageResponse } from "../pages/page-response";

const MAX_REPORTED_ISSUE_COUNT = 50;

export function createValidationError({ issues }: z.core.$ZodError): RequestError {
  const entries = issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => [path.join(".") || "body", message] as const);
  const message = entries.map((entry) => entry.join(": ")).join("; ");
  return new RequestError("validation_failed", message, { fields: Object.fromEntries(entries) });
}

function toRequestError(error: Error, context: Context): RequestError {
  if (error instanceof RequestError) return error;
  if (isBodyTruncated(context)) {
    return new RequestError("validation_failed", "the connection closed before the body ended");
  }
  // Hono's body validator throws these two.
  if (error instanceof HTTPException && error.status === 400) {
    return new RequestError("validation_failed", "the request body is not valid JSON");
  }
  if (error instanceof HTTPException && error.status === 415) {
    return new RequestError(
      "unsupported_media_type",
      "Content-Type must be application/json, or application/x-www-form-urlencoded for a page",
    );
  }
  return new RequestError("internal_error", "the request failed unexpectedly");
}

/** Answers a browser's navigation with a page, and every other client with JSON. */
export function createErrorResponse(context: Context, error: RequestError): Response {
  const mediaType = accepts(context, {
    header: "Accept",
    supports: ["application/json", "text/html"],
    default: "application/json",
  });
  if (mediaType === "text/html") return createErrorPageResponse(context, error);

  const { code, message, fields } = error;
  const body: ErrorResponse = { error: { code, message, fields } };
  return createJsonResponse(context, JSON.stringify(body), getErrorResponseOptions(error));
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, context) => {
    const response = createErrorResponse(context, toRequestError(error, context));
    if (response.status >= 500) logger.error({ error }, "request failed");
    return response;
  };
}
