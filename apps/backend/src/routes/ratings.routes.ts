import { API } from "@decivino/common";
import { ratingDetailSchema } from "@decivino/validators";
import {
  listPublicVenueRatings,
  listPublicWineRatings,
} from "../controllers/rating-lists.controller";
import {
  deleteOwnRating,
  getOwnVenueRating,
  getOwnWineRating,
  upsertRating,
  type UpsertOutcome,
} from "../controllers/ratings.controller";
import type { AppContext } from "../http/app-context";
import { createJsonResponse } from "../http/responses";
import { defineRoute } from "./define-route";

function createUpsertResponse(context: AppContext, { rating, isCreated }: UpsertOutcome): Response {
  const status = isCreated ? 201 : 200;
  return createJsonResponse(context, JSON.stringify(ratingDetailSchema.parse(rating)), { status });
}

export const ratingRoutes = [
  defineRoute(API.wines.listRatings, ({ dataStore }, { session, params, query }) =>
    listPublicWineRatings(dataStore, params.id, { ...query, viewerId: session?.user.id }),
  ),
  defineRoute(API.wines.getOwnRating, (dependencies, { session, params }) =>
    getOwnWineRating(dependencies, session.user.id, params.id),
  ),
  defineRoute(API.wines.upsertRating, async (dependencies, { context, session, params, body }) => {
    const content = { ...body, type: "wine", wineId: params.id } as const;
    const outcome = await upsertRating(dependencies, session.user.id, params.id, content);
    return createUpsertResponse(context, outcome);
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
    const content = { ...body, type: "venue", wineId: null } as const;
    const outcome = await upsertRating(dependencies, session.user.id, params.id, content);
    return createUpsertResponse(context, outcome);
  }),
  defineRoute(API.venues.deleteRating, (dependencies, { session, params }) =>
    deleteOwnRating(dependencies, session.user.id, { type: "venue", id: params.id }),
  ),
];
