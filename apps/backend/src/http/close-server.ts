import { once } from "node:events";
import type { Server } from "node:http";

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Stops accepting connections, and resolves once the requests in flight have been answered. */
export async function closeServer(server: Server): Promise<void> {
  // close() ends only the connections that are idle now; a proxy would keep reusing the others.
  server.prependListener("request", (_, response) => response.setHeader("Connection", "close"));
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), "close");
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}
