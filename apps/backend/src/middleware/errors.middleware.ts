import { ERROR_STATUS_BY_CODE, type ErrorResponse } from "@decivino/validators";
import type { Context, ErrorHandler } from "hono";
import { HTTPException } from "hono/http-exception";
import type { Logger } from "pino";
import type { z } from "zod";
import { RequestError } from "../errors";
import { createJsonResponse } from "../http/responses";

const MAX_REPORTED_ISSUE_COUNT = 50;

export function createValidationError({ issues }: z.core.$ZodError): RequestError {
  const entries = issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => [path.join(".") || "body", message] as const);
  const message = entries.map((entry) => entry.join(": ")).join("; ");
  return new RequestError("validation_failed", message, { fields: Object.fromEntries(entries) });
}

function toRequestError(error: Error): RequestError {
  if (error instanceof RequestError) return error;
  // Hono's body validator throws these two.
  if (error instanceof HTTPException && error.status === 400) {
    return new RequestError("validation_failed", "the request body is not valid JSON");
  }
  if (error instanceof HTTPException && error.status === 415) {
    return new RequestError("unsupported_media_type", "Content-Type must be application/json");
  }
  return new RequestError("internal_error", "the request failed unexpectedly");
}

export function createErrorResponse(context: Context, error: RequestError): Response {
  const { code, message, fields, retryAfterSeconds } = error;
  const body: ErrorResponse = { error: { code, message, fields } };
  return createJsonResponse(context, JSON.stringify(body), {
    status: ERROR_STATUS_BY_CODE[code],
    headers: retryAfterSeconds === undefined ? {} : { "Retry-After": String(retryAfterSeconds) },
  });
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, context) => {
    const response = createErrorResponse(context, toRequestError(error));
    if (response.status >= 500) logger.error({ error }, "request failed");
    return response;
  };
}
