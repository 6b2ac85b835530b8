import {
  createEventSchema,
  createWineSchema,
  idParamsSchema,
  operatorVenueListSchema,
  operatorVenueSchema,
  updateEventSchema,
  updateVenueSchema,
  updateWineSchema,
  venueEventSchema,
  wineSchema,
} from "@decivino/validators";
import { cancelEvent, publishEvent, updateEvent } from "../controllers/events.controller";
import {
  confirmWineList,
  getOperatorVenue,
  listOperatedVenues,
  updateVenue,
} from "../controllers/operator-venues.controller";
import { createWine, updateWine } from "../controllers/wines.controller";
import { defineRoute } from "./define-route";

export const operatorRoutes = [
  defineRoute(
    {
      method: "get",
      path: "/operator/venues",
      summary: "List the venues that the caller operates",
      access: "operator",
      response: operatorVenueListSchema,
    },
    ({ dataStore }, { session }) => listOperatedVenues(dataStore, session.user),
  ),
  defineRoute(
    {
      method: "get",
      path: "/operator/venues/{id}",
      summary: "Get a venue with its inactive wines and past events",
      access: { operatorOf: "venue" },
      params: idParamsSchema,
      response: operatorVenueSchema,
    },
    ({ dataStore }, { params }) => getOperatorVenue(dataStore, params.id),
  ),
  defineRoute(
    {
      method: "patch",
      path: "/operator/venues/{id}",
      summary: "Change a venue's profile or opening hours",
      access: { operatorOf: "venue" },
      params: idParamsSchema,
      body: updateVenueSchema,
      response: operatorVenueSchema,
    },
    (dependencies, { params, body }) => updateVenue(dependencies, params.id, body),
  ),
  defineRoute(
    {
      method: "post",
      path: "/operator/venues/{id}/wines",
      summary: "Add a wine",
      access: { operatorOf: "venue" },
      params: idParamsSchema,
      body: createWineSchema,
      response: wineSchema,
      status: 201,
    },
    (dependencies, { session, params, body }) =>
      createWine(dependencies, session.user.id, params.id, body),
  ),
  defineRoute(
    {
      method: "post",
      path: "/operator/venues/{id}/wines/confirm",
      summary: "Confirm that the wine list is current",
      access: { operatorOf: "venue" },
      params: idParamsSchema,
      response: operatorVenueSchema,
    },
    (dependencies, { params }) => confirmWineList(dependencies, params.id),
  ),
  defineRoute(
    {
      method: "patch",
      path: "/operator/wines/{id}",
      summary: "Change, deactivate or restore a wine",
      access: { operatorOf: "wine" },
      params: idParamsSchema,
      body: updateWineSchema,
      response: wineSchema,
    },
    (dependencies, { params, body }) => updateWine(dependencies, params.id, body),
  ),
  defineRoute(
    {
      method: "post",
      path: "/operator/venues/{id}/events",
      summary: "Publish an event and notify subscribers",
      access: { operatorOf: "venue" },
      params: idParamsSchema,
      body: createEventSchema,
      response: venueEventSchema,
      status: 201,
    },
    (dependencies, { session, params, body }) =>
      publishEvent(dependencies, session.user.id, params.id, body),
  ),
  defineRoute(
    {
      method: "patch",
      path: "/operator/events/{id}",
      summary: "Change an event, and notify subscribers of a new time",
      access: { operatorOf: "event" },
      params: idParamsSchema,
      body: updateEventSchema,
      response: venueEventSchema,
    },
    (dependencies, { params, body }) => updateEvent(dependencies, params.id, body),
  ),
  defineRoute(
    {
      method: "post",
      path: "/operator/events/{id}/cancel",
      summary: "Cancel an event and notify subscribers",
      access: { operatorOf: "event" },
      params: idParamsSchema,
      response: venueEventSchema,
    },
    (dependencies, { params }) => cancelEvent(dependencies, params.id),
  ),
];
