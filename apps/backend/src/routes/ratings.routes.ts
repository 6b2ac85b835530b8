import {
  idParamsSchema,
  ownVenueRatingSchema,
  ownWineRatingSchema,
  pageQuerySchema,
  upsertVenueRatingSchema,
  upsertWineRatingSchema,
  venueRatingDetailSchema,
  venueRatingPageSchema,
  wineRatingDetailSchema,
  wineRatingPageSchema,
} from "@decivino/validators";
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
} from "../controllers/ratings.controller";
import { defineRoute } from "./define-route";

export const ratingRoutes = [
  defineRoute(
    {
      method: "get",
      path: "/wines/{id}/ratings",
      summary: "List a wine's ratings, newest first",
      access: "personalized",
      params: idParamsSchema,
      query: pageQuerySchema,
      response: wineRatingPageSchema,
    },
    ({ dataStore }, { session, params, query }) =>
      listPublicWineRatings(dataStore, params.id, { ...query, viewerId: session?.user.id }),
  ),
  defineRoute(
    {
      method: "get",
      path: "/wines/{id}/rating",
      summary: "Get the caller's rating of a wine",
      access: "member",
      params: idParamsSchema,
      response: ownWineRatingSchema,
    },
    (dependencies, { session, params }) =>
      getOwnWineRating(dependencies, session.user.id, params.id),
  ),
  defineRoute(
    {
      method: "put",
      path: "/wines/{id}/rating",
      summary: "Create or replace the caller's rating of a wine",
      access: "contributor",
      params: idParamsSchema,
      body: upsertWineRatingSchema,
      response: wineRatingDetailSchema,
    },
    (dependencies, { session, params, body }) =>
      upsertWineRating(dependencies, session.user.id, params.id, body),
  ),
  defineRoute(
    {
      method: "delete",
      path: "/wines/{id}/rating",
      summary: "Delete the caller's rating of a wine",
      access: "member",
      params: idParamsSchema,
    },
    (dependencies, { session, params }) =>
      deleteOwnRating(dependencies, session.user.id, { type: "wine", id: params.id }),
  ),
  defineRoute(
    {
      method: "get",
      path: "/venues/{id}/ratings",
      summary: "List a venue's ratings, newest first",
      access: "personalized",
      params: idParamsSchema,
      query: pageQuerySchema,
      response: venueRatingPageSchema,
    },
    ({ dataStore }, { session, params, query }) =>
      listPublicVenueRatings(dataStore, params.id, { ...query, viewerId: session?.user.id }),
  ),
  defineRoute(
    {
      method: "get",
      path: "/venues/{id}/rating",
      summary: "Get the caller's rating of a venue",
      access: "member",
      params: idParamsSchema,
      response: ownVenueRatingSchema,
    },
    (dependencies, { session, params }) =>
      getOwnVenueRating(dependencies, session.user.id, params.id),
  ),
  defineRoute(
    {
      method: "put",
      path: "/venues/{id}/rating",
      summary: "Create or replace the caller's rating of a venue",
      access: "contributor",
      params: idParamsSchema,
      body: upsertVenueRatingSchema,
      response: venueRatingDetailSchema,
    },
    (dependencies, { session, params, body }) =>
      upsertVenueRating(dependencies, session.user.id, params.id, body),
  ),
  defineRoute(
    {
      method: "delete",
      path: "/venues/{id}/rating",
      summary: "Delete the caller's rating of a venue",
      access: "member",
      params: idParamsSchema,
    },
    (dependencies, { session, params }) =>
      deleteOwnRating(dependencies, session.user.id, { type: "venue", id: params.id }),
  ),
];
