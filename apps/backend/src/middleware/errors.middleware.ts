import type { ErrorResponse } from "@decivino/validators";
import type { Context, ErrorHandler } from "hono";
import { accepts } from "hono/accepts";
import type { Logger } from "pino";
import { RequestError } from "../errors";
import { isBodyTruncated } from "../http/connection-state";
import { createJsonResponse, getErrorResponseOptions } from "../http/responses";
import { createErrorPageResponse } from "../pages/page-response";

function toRequestError(error: Error, context: Context): RequestError {
  if (error instanceof RequestError) return error;
  if (isBodyTruncated(context)) {
    return new RequestError("validation_failed", "the connection closed before the body ended");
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
