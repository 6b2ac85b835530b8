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
import type { RouteConfig } from "@hono/zod-openapi";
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

function describeUpsertResponses(schema: z.ZodType): RouteConfig["responses"] {
  const content = { "application/json": { schema } };
  return { 200: { description: "Replaced", content }, 201: { description: "Created", content } };
}

function createUpsertResponse(
  context: AppContext,
  schema: z.ZodType,
  rating: UpsertOutcome,
): Response {
  const status = rating.isCreated ? 201 : 200;
  return createJsonResponse(context, JSON.stringify(schema.parse(rating)), { status });
}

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
      customResponses: describeUpsertResponses(wineRatingDetailSchema),
    },
    async (dependencies, { context, session, params, body }) => {
      const rating = await upsertWineRating(dependencies, session.user.id, params.id, body);
      return createUpsertResponse(context, wineRatingDetailSchema, rating);
    },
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
      customResponses: describeUpsertResponses(venueRatingDetailSchema),
    },
    async (dependencies, { context, session, params, body }) => {
      const rating = await upsertVenueRating(dependencies, session.user.id, params.id, body);
      return createUpsertResponse(context, venueRatingDetailSchema, rating);
    },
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
