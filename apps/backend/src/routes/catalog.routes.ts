import {
  coordinatesQuerySchema,
  eventWithVenueSchema,
  geocodeQuerySchema,
  idParamsSchema,
  nearbyVenuesSchema,
  placeListSchema,
  radiusQuerySchema,
  venueDetailSchema,
  venueListSchema,
  venueSearchQuerySchema,
  wineSearchPageSchema,
  wineSearchQuerySchema,
  wineWithVenueSchema,
} from "@decivino/validators";
import { getPublicEvent } from "../controllers/events.controller";
import { getVenueDetail, listNearestVenues, searchVenues } from "../controllers/venues.controller";
import { getPublicWine } from "../controllers/wines.controller";
import { defineRoute } from "./define-route";

export const catalogRoutes = [
  defineRoute(
    {
      method: "get",
      path: "/geocode",
      summary: "Find places by name, best match first",
      access: "public",
      query: geocodeQuerySchema,
      response: placeListSchema,
    },
    ({ gazetteer }, { query }) => gazetteer.searchPlaces(query),
  ),
  defineRoute(
    {
      method: "get",
      path: "/venues",
      summary: "List the venues within a radius, nearest first",
      access: "public",
      query: radiusQuerySchema,
      response: nearbyVenuesSchema,
    },
    ({ dataStore }, { query }) => dataStore.catalog.listNearbyVenues(query),
  ),
  defineRoute(
    {
      method: "get",
      path: "/venues/nearest",
      summary: "List the three nearest venues at any distance",
      access: "public",
      query: coordinatesQuerySchema,
      response: venueListSchema,
    },
    (dependencies, { query }) => listNearestVenues(dependencies, query),
  ),
  defineRoute(
    {
      method: "get",
      path: "/venues/search",
      summary: "Find venues by name",
      access: "public",
      query: venueSearchQuerySchema,
      response: venueListSchema,
    },
    (dependencies, { query }) => searchVenues(dependencies, query.q),
  ),
  defineRoute(
    {
      method: "get",
      path: "/venues/{id}",
      summary: "Get a venue with its active wines and current events",
      access: "public",
      params: idParamsSchema,
      response: venueDetailSchema,
    },
    (dependencies, { params }) => getVenueDetail(dependencies, params.id),
  ),
  defineRoute(
    {
      method: "get",
      path: "/wines",
      summary: "Search the active wines of the venues within a radius",
      access: "public",
      query: wineSearchQuerySchema,
      response: wineSearchPageSchema,
    },
    ({ dataStore }, { query }) => dataStore.catalog.searchWines(query),
  ),
  defineRoute(
    {
      method: "get",
      path: "/wines/{id}",
      summary: "Get an active wine with its venue",
      access: "public",
      params: idParamsSchema,
      response: wineWithVenueSchema,
    },
    ({ dataStore }, { params }) => getPublicWine(dataStore, params.id),
  ),
  defineRoute(
    {
      method: "get",
      path: "/events/{id}",
      summary: "Get an event that has not ended, with its venue",
      access: "public",
      params: idParamsSchema,
      response: eventWithVenueSchema,
    },
    (dependencies, { params }) => getPublicEvent(dependencies, params.id),
  ),
];
