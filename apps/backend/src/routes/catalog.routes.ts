import { API } from "@decivino/common";
import { getVenueDetail, listNearestVenues, searchVenues } from "../controllers/venues.controller";
import { defineRoute } from "./define-route";

export const catalogRoutes = [
  defineRoute(API.places.searchPlaces, ({ gazetteer }, { query }) => gazetteer.searchPlaces(query)),
  defineRoute(API.venues.listNearby, ({ dataStore }, { query }) =>
    dataStore.catalog.listNearbyVenues(query),
  ),
  defineRoute(API.venues.listNearest, (dependencies, { query }) =>
    listNearestVenues(dependencies, query),
  ),
  defineRoute(API.venues.searchByName, (dependencies, { query }) =>
    searchVenues(dependencies, query),
  ),
  defineRoute(API.venues.getVenue, (dependencies, { params }) =>
    getVenueDetail(dependencies, params.id),
  ),
];
