import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { startHttpServer, type HttpServer } from "./http-server";
import type { TestBackendPool } from "./test-backends";

export async function startTestHost(
  backendPool: TestBackendPool,
  exportDirectory: string | undefined,
): Promise<HttpServer> {
  const app = new Hono()
    .post("/test-backends", async (context) => {
      const { hasSampleData } = await context.req.json<{ hasSampleData: boolean }>();
      return context.json(await backendPool.startBackend(hasSampleData), 201);
    })
    .delete("/test-backends/:id", async (context) => {
      await backendPool.stopBackend(context.req.param("id"));
      return context.body(null, 204);
    });
  if (exportDirectory) {
    app.get("*", serveStatic({ root: exportDirectory }));
    app.get("*", serveStatic({ root: exportDirectory, path: "index.html" }));
  }

  const server = await startHttpServer();
  server.serveApp(app);
  return server;
}
