import { createSession } from "@decivino/backend/controllers/sessions.controller";
import {
  createErrorHandler,
  createValidationError,
} from "@decivino/backend/middleware/errors.middleware";
import { requestCodeSchema } from "@decivino/validators";
import { Hono } from "hono";
import { validator } from "hono/validator";
import type { z } from "zod";
import { mapPlacesQuerySchema, type RecordedMessages } from "./dev-client";
import type { DevDependencies } from "./dev-dependencies";
import { loadMapPlaceFinder } from "./map-places";

function parseInput<Input>(schema: z.ZodType<Input>, value: unknown): Input {
  const result = schema.safeParse(value);
  if (!result.success) throw createValidationError(result.error);
  return result.data;
}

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
    .post(
      "/sessions",
      validator("json", (body) => parseInput(requestCodeSchema, body)),
      async (context) => {
        const { email, language = "en" } = context.req.valid("json");
        return context.json(await createSession(dataStore, { email, language }, clock.now()));
      },
    );
}
