import type { MiddlewareHandler } from "hono";
import type { BackendConfig } from "../dependencies";
import type { AppEnvironment, ScheduledClient } from "../http/app-context";
import { getClientAddress } from "../http/client-address";
import { assertConnected } from "../http/connection-state";
import { createRequestScheduler, type ReleaseSlot } from "../http/request-scheduler";

/** Runs every request in a slot of its client address, and sets the `client` variable. */
export function createFairnessMiddleware(config: BackendConfig): MiddlewareHandler<AppEnvironment> {
  const acquireSlot = createRequestScheduler();

  return async (context, next) => {
    let releaseSlot: ReleaseSlot | undefined;
    const client: ScheduledClient = {
      address: getClientAddress(context, config),
      async acquireSlot() {
        releaseSlot ??= await acquireSlot(client.address);
        assertConnected(context);
      },
      releaseSlot() {
        releaseSlot?.();
        releaseSlot = undefined;
      },
    };
    context.set("client", client);
    try {
      await client.acquireSlot();
      await next();
    } finally {
      client.releaseSlot();
    }
  };
}
