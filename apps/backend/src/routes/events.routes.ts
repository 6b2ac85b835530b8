import { API } from "@decivino/common";
import { getEvent, getPublicEvent, listNearbyEvents } from "../controllers/events.controller";
import { cancelEvent, publishEvent, updateEvent } from "../controllers/operator-events.controller";
import { defineRoute } from "./define-route";

export const eventRoutes = [
  defineRoute(API.events.listNearby, (dependencies, { query }) =>
    listNearbyEvents(dependencies, query),
  ),
  defineRoute(API.events.getEvent, (dependencies, { params }) =>
    getPublicEvent(dependencies, params.id),
  ),
  defineRoute(API.operator.listPastEvents, ({ dataStore, clock }, { params, query }) =>
    dataStore.events.listPastPage(params.id, clock.now(), query.cursor),
  ),
  defineRoute(API.operator.getEvent, ({ dataStore }, { params }) => getEvent(dataStore, params.id)),
  defineRoute(API.operator.createEvent, (dependencies, { session, params, body }) =>
    publishEvent(dependencies, session.user.id, params.id, body),
  ),
  defineRoute(API.operator.updateEvent, (dependencies, { params, body }) =>
    updateEvent(dependencies, params.id, body),
  ),
  defineRoute(API.operator.cancelEvent, (dependencies, { params }) =>
    cancelEvent(dependencies, params.id),
  ),
];
