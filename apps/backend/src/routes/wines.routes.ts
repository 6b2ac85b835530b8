import { API } from "@decivino/common";
import {
  deleteWine,
  getOperatorWine,
  getPublicWine,
  listOtherOffers,
} from "../controllers/wines.controller";
import { defineRoute } from "./define-route";

export const wineRoutes = [
  defineRoute(API.wines.searchWines, ({ dataStore }, { query }) =>
    dataStore.catalog.searchWines(query),
  ),
  defineRoute(API.wines.searchByVenue, ({ dataStore }, { query }) =>
    dataStore.catalog.searchWinesByVenue(query),
  ),
  defineRoute(API.wines.getWine, ({ dataStore }, { params }) =>
    getPublicWine(dataStore, params.id),
  ),
  defineRoute(API.wines.listOtherOffers, (dependencies, { params }) =>
    listOtherOffers(dependencies, params.id),
  ),
  defineRoute(API.operatorWines.listInactive, ({ dataStore }, { params, query }) =>
    dataStore.wines.listInactivePage(params.id, query),
  ),
  defineRoute(API.operatorWines.getWine, ({ dataStore }, { params }) =>
    getOperatorWine(dataStore, params.id),
  ),
  defineRoute(API.operatorWines.deleteWine, (dependencies, { params }) =>
    deleteWine(dependencies, params.id),
  ),
];
