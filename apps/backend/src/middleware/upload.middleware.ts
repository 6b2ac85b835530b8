import { randomUUID } from "node:crypto";
import { open, unlink, type FileHandle } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Readable } from "node:stream";
import type { MiddlewareHandler } from "hono";
import pLimit from "p-limit";
import { RequestError } from "../errors";
import type { AppContext, AppEnvironment } from "../http/app-context";
import { assertConnected } from "../http/connection-state";
import { refuseBodySize } from "./body.middleware";

const MAX_UPLOADS_PER_USER = 3;
const IDLE_TIMEOUT_SECONDS = 10;

// Every upload route shares these. An upload is in memory only while its handler runs.
const limitHandledUploads = pLimit(2);
const activeUploads = new Set<{ userId: string | undefined }>();

const limitUploadsPerUser: MiddlewareHandler<AppEnvironment> = async (context, next) => {
  const upload = { userId: context.var.session?.user.id };
  const uploadCount = [...activeUploads].filter(({ userId }) => userId === upload.userId).length;
  if (uploadCount >= MAX_UPLOADS_PER_USER) {
    throw new RequestError("rate_limited", `${uploadCount} uploads of this user are in progress`, {
      retryAfterSeconds: IDLE_TIMEOUT_SECONDS,
    });
  }
  activeUploads.add(upload);
  await next().finally(() => activeUploads.delete(upload));
};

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

/** Receives the body into a temporary file, so that no upload waits for another's network. */
export function createUploadMiddleware(maxSize: number): MiddlewareHandler<AppEnvironment>[] {
  const spoolUpload: MiddlewareHandler<AppEnvironment> = async (context, next) => {
    const { req: request } = context;
    if (Number(request.header("Content-Length")) > maxSize) refuseBodySize(maxSize);
    context.var.client.releaseSlot();

    const path = join(tmpdir(), `decivino-upload-${randomUUID()}`);
    const file = await open(path, "ax+", 0o600);
    try {
      // The system frees an unlinked file when it is closed, even if the process is killed.
      await unlink(path);
      await receiveBody(context, file, maxSize);
      assertConnected(context);
      await limitHandledUploads(() => {
        assertConnected(context);
        request.raw = new Request(request.url, {
          method: request.method,
          headers: request.raw.headers,
          body: Readable.toWeb(file.createReadStream({ start: 0, autoClose: false })),
          duplex: "half",
        } as RequestInit);
        return next();
      });
    } finally {
      await file.close();
    }
  };
  return [limitUploadsPerUser, spoolUpload];
}
