import { createSession } from "@decivino/backend/controllers/sessions.controller";
import { parseInput, readBody } from "@decivino/backend/http/request-input";
import { createErrorHandler } from "@decivino/backend/middleware/errors.middleware";
import { requestCodeSchema } from "@decivino/validators";
import { Hono } from "hono";
import { mapPlacesQuerySchema, type RecordedMessages } from "./dev-client";
import type { DevDependencies } from "./dev-dependencies";
import { loadMapPlaceFinder } from "./map-places";

export function createDevRoutes({
  dataStore,
  clock,
  logger,
  mailSender,
  pushSender,
}: DevDependencies): Hono {
  const listMapPlaces = loadMapPlaceFinder();

  return new Hono()
    .onError(createErrorHandler(logger))
    .get("/messages", (context) =>
      context.json({
        mail: mailSender.messages,
        notifications: pushSender.sends,
      } satisfies RecordedMessages),
    )
    .get("/map-places", (context) =>
      context.json(listMapPlaces(parseInput(mapPlacesQuerySchema, context.req.query()))),
    )
    .post("/sessions", async (context) => {
      const { email, language = "en" } = parseInput(requestCodeSchema, await readBody(context));
      return context.json(await createSession(dataStore, { email, language }, clock.now()));
    });
}
