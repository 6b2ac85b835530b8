import { OpenAPIHono } from "@hono/zod-openapi";
import type { BackendDependencies } from "./dependencies";
import { RequestError } from "./errors";
import type { App, AppEnvironment } from "./http/app-context";
import { createErrorHandler, createErrorResponse } from "./middleware/errors.middleware";
import { createFairnessMiddleware } from "./middleware/fairness.middleware";
import { createLoggingMiddleware } from "./middleware/logging.middleware";
import { ROUTES } from "./routes";

export function createApp(dependencies: BackendDependencies): App {
  const app = new OpenAPIHono<AppEnvironment>();
  app.use(createLoggingMiddleware(dependencies.logger));
  app.use(createFairnessMiddleware(dependencies.config));
  app.onError(createErrorHandler(dependencies.logger));
  app.notFound((context) =>
    createErrorResponse(
      context,
      new RequestError("not_found", "no route has this method and path"),
    ),
  );
  for (const registerRoute of ROUTES) registerRoute(app, dependencies);
  return app;
}
