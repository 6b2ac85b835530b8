import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { getRequestListener } from "@hono/node-server";
import type { Hono } from "hono";

/** The defaults are loopback and a free port. */
export type ListenOptions = { host?: string; port?: number };

export type HttpServer = { url: string; serveApp: (app: Hono) => void; close: () => Promise<void> };

/** Binds the port before an app is attached, so that the app can be configured with `url`. */
export async function startHttpServer({
  host = "127.0.0.1",
  port = 0,
}: ListenOptions = {}): Promise<HttpServer> {
  const server = createServer().listen(port, host);
  await once(server, "listening");
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    serveApp(app) {
      const handleRequest = getRequestListener(app.fetch);
      server.on("request", (request, response) => void handleRequest(request, response));
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
