import { constants, gzipSync } from "node:zlib";
import { ERROR_STATUS_BY_CODE } from "@decivino/validators";
import type { Context } from "hono";
import type { RequestError } from "../errors";

const MIN_COMPRESSED_LENGTH = 1024;
const GZIP_ENCODING_PATTERN = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

export const DEFAULT_HEADERS = {
  "Cache-Control": "no-store",
  "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
  "Referrer-Policy": "no-referrer",
  "Strict-Transport-Security": "max-age=31536000",
  "X-Content-Type-Options": "nosniff",
  Vary: "Accept-Encoding",
};

export type ResponseOptions = { status?: number; headers?: Record<string, string> };

/**
 * Adds the security headers and compresses text. Doing this here rather than in middleware lets
 * the Node adapter write the body directly, without converting it to a stream.
 */
export function createResponse(
  context: Context,
  body: string | Uint8Array<ArrayBuffer> | null,
  { status = 200, headers }: ResponseOptions = {},
): Response {
  const responseHeaders = { ...DEFAULT_HEADERS, ...headers };
  const shouldCompress =
    typeof body === "string" &&
    body.length >= MIN_COMPRESSED_LENGTH &&
    GZIP_ENCODING_PATTERN.test(context.req.header("Accept-Encoding") ?? "");
  if (!shouldCompress) return new Response(body, { status, headers: responseHeaders });

  return new Response(gzipSync(body, { level: constants.Z_BEST_SPEED }), {
    status,
    headers: { ...responseHeaders, "Content-Encoding": "gzip" },
  });
}

export function createJsonResponse(
  context: Context,
  json: string,
  { status, headers }: ResponseOptions = {},
): Response {
  return createResponse(context, json, {
    status,
    headers: { "Content-Type": "application/json", ...headers },
  });
}

export function getErrorResponseOptions({
  code,
  retryAfterSeconds,
}: RequestError): Required<ResponseOptions> {
  return {
    status: ERROR_STATUS_BY_CODE[code],
    headers: retryAfterSeconds === undefined ? {} : { "Retry-After": String(retryAfterSeconds) },
  };
}
