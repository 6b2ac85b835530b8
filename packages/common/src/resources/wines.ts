import {
  ownWineRatingSchema,
  pageQuerySchema,
  upsertWineRatingSchema,
  wineRatingDetailSchema,
  wineRatingPageSchema,
  wineSearchPageSchema,
  wineSearchQuerySchema,
  wineWithVenueSchema,
} from "@decivino/validators";
import type { Resource } from "../endpoint";

export const winesResource = {
  searchWines: {
    method: "get",
    path: "/wines",
    summary: "Search the active wines of the venues within a radius",
    access: "public",
    query: wineSearchQuerySchema,
    response: wineSearchPageSchema,
  },
  getWine: {
    method: "get",
    path: "/wines/{id}",
    summary: "Get an active wine with its venue",
    access: "public",
    response: wineWithVenueSchema,
  },
  listRatings: {
    method: "get",
    path: "/wines/{id}/ratings",
    summary: "List a wine's ratings, newest first",
    access: "personalized",
    query: pageQuerySchema,
    response: wineRatingPageSchema,
  },
  getOwnRating: {
    method: "get",
    path: "/wines/{id}/rating",
    summary: "Get the caller's rating of a wine",
    access: "member",
    response: ownWineRatingSchema,
  },
  upsertRating: {
    method: "put",
    path: "/wines/{id}/rating",
    summary: "Create or replace the caller's rating of a wine",
    access: "contributor",
    body: upsertWineRatingSchema,
    response: wineRatingDetailSchema,
    alternateResponse: { status: 201, description: "Created" },
  },
  deleteRating: {
    method: "delete",
    path: "/wines/{id}/rating",
    summary: "Delete the caller's rating of a wine",
    access: "member",
  },
} as const satisfies Resource;
