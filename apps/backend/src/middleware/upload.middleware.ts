import { randomUUID } from "node:crypto";
import { open, unlink, type FileHandle } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Readable } from "node:stream";
import type { MiddlewareHandler } from "hono";
import pLimit, { type LimitFunction } from "p-limit";
import { RequestError } from "../errors";
import type { AppContext, AppEnvironment } from "../http/app-context";
import { assertConnected } from "../http/connection-state";
import { refuseBodySize } from "./body.middleware";

const MAX_UPLOADS_PER_USER = 3;
const IDLE_TIMEOUT_SECONDS = 10;

/** A user's uploads share `limitUserUploads`, so another user waits for at most one of them. */
type ActiveUpload = { userId: string | undefined; limitUserUploads: LimitFunction };

// Every upload route shares these. An upload is in memory only while its handler runs.
const limitHandledUploads = pLimit(2);
const activeUploads = new Set<ActiveUpload>();

function registerUpload(userId: string | undefined): ActiveUpload {
  const userUploads = [...activeUploads].filter((upload) => upload.userId === userId);
  if (userUploads.length >= MAX_UPLOADS_PER_USER) {
    const message = `${userUploads.length} uploads of this user are in progress`;
    throw new RequestError("rate_limited", message, { retryAfterSeconds: IDLE_TIMEOUT_SECONDS });
  }
  const upload = { userId, limitUserUploads: userUploads[0]?.limitUserUploads ?? pLimit(1) };
  activeUploads.add(upload);
  return upload;
}

async function receiveBody(context: AppContext, file: FileHandle, maxSize: number): Promise<void> {
  const socket = context.env?.incoming.socket;
  // The HTTP server closes a socket that times out, which ends the loop.
  socket?.setTimeout(IDLE_TIMEOUT_SECONDS * 1000);
  let size = 0;
  // Cancelling the stream would close the connection before an error is sent.
  for await (const chunk of context.req.raw.body?.values({ preventCancel: true }) ?? []) {
    size += chunk.length;
    if (size > maxSize) refuseBodySize(maxSize);
    await file.appendFile(chunk);
  }
  socket?.setTimeout(0);
}

function replaceBody({ req: request }: AppContext, file: FileHandle): void {
  request.raw = new Request(request.url, {
    method: request.method,
    headers: request.raw.headers,
    body: Readable.toWeb(file.createReadStream({ start: 0, autoClose: false })),
    duplex: "half",
  } as RequestInit);
}

/** Receives the body into a temporary file, so that no upload waits for another's network. */
export function createUploadMiddleware(maxSize: number): MiddlewareHandler<AppEnvironment> {
  return async (context, next) => {
    if (Number(context.req.header("Content-Length")) > maxSize) refuseBodySize(maxSize);
    const upload = registerUpload(context.var.session?.user.id);
    context.var.client.releaseSlot();

    let file: FileHandle | undefined;
    try {
      const path = join(tmpdir(), `decivino-upload-${randomUUID()}`);
      file = await open(path, "ax+", 0o600);
      // The system frees an unlinked file when it is closed, even if the process is killed.
      await unlink(path);
      await receiveBody(context, file, maxSize);
      assertConnected(context);
      replaceBody(context, file);
      await upload.limitUserUploads(limitHandledUploads, () => {
        assertConnected(context);
        return next();
      });
    } finally {
      activeUploads.delete(upload);
      await file?.close();
    }
  };
}
