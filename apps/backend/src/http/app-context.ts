import type { HttpBindings } from "@hono/node-server";
import type { OpenAPIHono } from "@hono/zod-openapi";
import type { Context } from "hono";
import type { ActiveSession } from "../controllers/sessions.controller";

export type AppEnvironment = {
  /** Absent when the app is called without the Node HTTP server. */
  Bindings: HttpBindings | undefined;
  Variables: { session?: ActiveSession };
};

export type App = OpenAPIHono<AppEnvironment>;
export type AppContext = Context<AppEnvironment>;
