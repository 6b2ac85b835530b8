import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { RequestError } from "../errors";
import type { AppEnvironment } from "../http/app-context";

export function refuseBodySize(maxSize: number): never {
  throw new RequestError("payload_too_large", `the request body exceeds ${maxSize} bytes`);
}

/** Reads a small body. A request holds no slot while its body is still arriving. */
export function createBodyMiddleware(maxSize: number): MiddlewareHandler<AppEnvironment> {
  const limitBodySize = bodyLimit({ maxSize, onError: () => refuseBodySize(maxSize) });

  return (context, next) => {
    const { client } = context.var;
    if (context.env?.incoming.complete === false) client.releaseSlot();
    return limitBodySize(context, async () => {
      // Hono caches the body for the route.
      await context.req.text();
      await client.acquireSlot();
      await next();
    });
  };
}
