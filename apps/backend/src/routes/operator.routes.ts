import { API } from "@decivino/common";
import {
  confirmWineList,
  getOperatorVenue,
  getVenueAudience,
  listOperatedVenues,
  updateVenue,
} from "../controllers/operator-venues.controller";
import { createWine, updateWine } from "../controllers/wines.controller";
import { defineRoute } from "./define-route";

export const operatorRoutes = [
  defineRoute(API.operator.listVenues, ({ dataStore }, { session }) =>
    listOperatedVenues(dataStore, session.user),
  ),
  defineRoute(API.operator.getVenue, ({ dataStore, clock }, { params }) =>
    getOperatorVenue(dataStore, params.id, clock.now()),
  ),
  defineRoute(API.operator.getAudience, ({ dataStore }, { params }) =>
    getVenueAudience(dataStore, params.id),
  ),
  defineRoute(API.operator.updateVenue, (dependencies, { params, body }) =>
    updateVenue(dependencies, params.id, body),
  ),
  defineRoute(API.operator.createWine, (dependencies, { session, params, body }) =>
    createWine(dependencies, session.user.id, params.id, body),
  ),
  defineRoute(API.operator.confirmWineList, (dependencies, { params }) =>
    confirmWineList(dependencies, params.id),
  ),
  defineRoute(API.operator.updateWine, (dependencies, { params, body }) =>
    updateWine(dependencies, params.id, body),
  ),
];
