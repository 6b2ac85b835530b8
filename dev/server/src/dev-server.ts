import { createApp } from "@decivino/backend/app";
import type { DataStore } from "@decivino/backend/data-store/data-store";
import { startJobWorker } from "@decivino/backend/jobs/job-worker";
import { Hono } from "hono";
import { cors } from "hono/cors";
import { createDevDependencies } from "./dev-dependencies";
import { createDevRoutes } from "./dev-routes";
import { startHttpServer, type ListenOptions } from "./http-server";
import { rewriteAppLinks } from "./preview-links";

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

export type DevServerOptions = ListenOptions & { previewUrl?: string };
export type DevServer = { url: string; close: () => Promise<void> };

/** Serves the real backend with recording senders. `close` also closes `dataStore`. */
export async function startDevServer(
  dataStore: DataStore,
  { previewUrl, ...listenOptions }: DevServerOptions = {},
): Promise<DevServer> {
  const server = await startHttpServer(listenOptions);
  const dependencies = createDevDependencies(dataStore, server.url);
  const app = new Hono().use(
    cors({
      origin: (origin) => (LOOPBACK_ORIGIN_PATTERN.test(origin) ? origin : null),
      exposeHeaders: ["Retry-After"],
    }),
  );
  // These routes sign anyone in, so they exist only on the default, loopback host.
  if (!listenOptions.host) app.route("/dev", createDevRoutes(dependencies));
  if (previewUrl) app.use(rewriteAppLinks(previewUrl));
  server.serveApp(app.mount("/", createApp(dependencies).fetch, { replaceRequest: false }));
  const jobWorker = startJobWorker(dependencies);

  return {
    url: server.url,
    async close() {
      await Promise.all([server.close(), jobWorker.stop()]);
      await dataStore.close();
    },
  };
}
