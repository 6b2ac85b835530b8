import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import pLimit from "p-limit";
import { RequestError } from "../errors";
import { isBodyTruncated } from "../http/request-body";

const MAX_WAITING_UPLOAD_COUNT = 16;
const RETRY_AFTER_SECONDS = 10;

// These bound the memory of the process, so every upload route shares them. Receiving is limited
// separately, so that one slow client does not delay the uploads that have arrived.
const limitBufferedUploads = pLimit(3);
const limitDecodedUploads = pLimit(1);

export function createBodyLimitMiddleware(maxSize: number): MiddlewareHandler {
  const onError = (): never => {
    throw new RequestError("payload_too_large", `the request body exceeds ${maxSize} bytes`);
  };
  return bodyLimit({ maxSize, onError });
}

/** The body of a waiting upload stays unread, in the socket. */
const queueUpload: MiddlewareHandler = (_, next) => {
  if (limitBufferedUploads.pendingCount < MAX_WAITING_UPLOAD_COUNT) {
    return limitBufferedUploads(next);
  }
  throw new RequestError(
    "rate_limited",
    `${MAX_WAITING_UPLOAD_COUNT} uploads are already waiting`,
    {
      retryAfterSeconds: RETRY_AFTER_SECONDS,
    },
  );
};

const queueDecoding: MiddlewareHandler = async (context, next) => {
  // Hono caches the body for the handler.
  await context.req.arrayBuffer();
  // If the client disconnected while the upload was waiting, that read ends without an error.
  if (isBodyTruncated(context)) throw new Error("the request body is incomplete");
  await limitDecodedUploads(next);
};

export function createUploadMiddleware(maxSize: number): MiddlewareHandler[] {
  return [queueUpload, createBodyLimitMiddleware(maxSize), queueDecoding];
}
