import { API } from "@decivino/common";
import {
  addVenueLink,
  listLinkedVenues,
  listSubscribedVenues,
} from "../controllers/venue-links.controller";
import type { VenueLinkTableName } from "../repositories/venue-links.repository";
import { defineRoute, type Route } from "./define-route";

function defineWriteRoutes(listName: VenueLinkTableName): Route[] {
  return [
    defineRoute(API[listName].addVenue, (dependencies, { session, params }) =>
      addVenueLink(dependencies, listName, session.user.id, params.venueId),
    ),
    defineRoute(API[listName].removeVenue, ({ dataStore }, { session, params }) =>
      dataStore[listName].removeLink(session.user.id, params.venueId),
    ),
  ];
}

export const venueLinkRoutes = [
  defineRoute(API.favourites.listVenues, (dependencies, { session }) =>
    listLinkedVenues(dependencies, "favourites", session.user.id),
  ),
  ...defineWriteRoutes("favourites"),
  defineRoute(API.subscriptions.listVenues, (dependencies, { session }) =>
    listSubscribedVenues(dependencies, session.user.id),
  ),
  ...defineWriteRoutes("subscriptions"),
];
