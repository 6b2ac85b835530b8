import type { HttpBindings } from "@hono/node-server";
import type { OpenAPIHono } from "@hono/zod-openapi";
import type { Context } from "hono";
import type { ActiveSession } from "../controllers/sessions.controller";
import type { RequestClient } from "../controllers/sign-in.controller";

export type ScheduledClient = RequestClient & {
  /** Queues the request, unless it holds a slot. */
  acquireSlot: () => Promise<void>;
};

export type AppEnvironment = {
  /** Absent when the app is called without the Node HTTP server. */
  Bindings: HttpBindings | undefined;
  Variables: { client: ScheduledClient; session?: ActiveSession };
};

export type App = OpenAPIHono<AppEnvironment>;
export type AppContext = Context<AppEnvironment>;
