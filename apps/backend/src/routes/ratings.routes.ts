import { API } from "@decivino/common";
import { venueRatingDetailSchema, wineRatingDetailSchema } from "@decivino/validators";
import type { z } from "zod";
import {
  listPublicVenueRatings,
  listPublicWineRatings,
} from "../controllers/rating-lists.controller";
import {
  deleteOwnRating,
  getOwnVenueRating,
  getOwnWineRating,
  upsertVenueRating,
  upsertWineRating,
  type UpsertOutcome,
} from "../controllers/ratings.controller";
import type { AppContext } from "../http/app-context";
import { createJsonResponse } from "../http/responses";
import { defineRoute } from "./define-route";

function createUpsertResponse(
  context: AppContext,
  schema: z.ZodType,
  rating: UpsertOutcome,
): Response {
  const status = rating.isCreated ? 201 : 200;
  return createJsonResponse(context, JSON.stringify(schema.parse(rating)), { status });
}

export const ratingRoutes = [
  defineRoute(API.wines.listRatings, ({ dataStore }, { session, params, query }) =>
    listPublicWineRatings(dataStore, params.id, { ...query, viewerId: session?.user.id }),
  ),
  defineRoute(API.wines.getOwnRating, (dependencies, { session, params }) =>
    getOwnWineRating(dependencies, session.user.id, params.id),
  ),
  defineRoute(API.wines.upsertRating, async (dependencies, { context, session, params, body }) => {
    const rating = await upsertWineRating(dependencies, session.user.id, params.id, body);
    return createUpsertResponse(context, wineRatingDetailSchema, rating);
  }),
  defineRoute(API.wines.deleteRating, (dependencies, { session, params }) =>
    deleteOwnRating(dependencies, session.user.id, { type: "wine", id: params.id }),
  ),
  defineRoute(API.venues.listRatings, ({ dataStore }, { session, params, query }) =>
    listPublicVenueRatings(dataStore, params.id, { ...query, viewerId: session?.user.id }),
  ),
  defineRoute(API.venues.getOwnRating, (dependencies, { session, params }) =>
    getOwnVenueRating(dependencies, session.user.id, params.id),
  ),
  defineRoute(API.venues.upsertRating, async (dependencies, { context, session, params, body }) => {
    const rating = await upsertVenueRating(dependencies, session.user.id, params.id, body);
    return createUpsertResponse(context, venueRatingDetailSchema, rating);
  }),
  defineRoute(API.venues.deleteRating, (dependencies, { session, params }) =>
    deleteOwnRating(dependencies, session.user.id, { type: "venue", id: params.id }),
  ),
];
