import { subscriptionListSchema, venueIdParamsSchema, venueListSchema } from "@decivino/validators";
import {
  addVenueLink,
  listLinkedVenues,
  listSubscribedVenues,
  type VenueListName,
} from "../controllers/venue-links.controller";
import { defineRoute, type Route } from "./define-route";

function defineWriteRoutes(listName: VenueListName): Route[] {
  const route = {
    path: `/${listName}/{venueId}`,
    access: "member",
    params: venueIdParamsSchema,
  } as const;
  return [
    defineRoute(
      { ...route, method: "put", summary: `Add a venue to the caller's ${listName}` },
      (dependencies, { session, params }) =>
        addVenueLink(dependencies, listName, session.user.id, params.venueId),
    ),
    defineRoute(
      { ...route, method: "delete", summary: `Remove a venue from the caller's ${listName}` },
      ({ dataStore }, { session, params }) =>
        dataStore[listName].removeLink(session.user.id, params.venueId),
    ),
  ];
}

export const venueLinkRoutes = [
  defineRoute(
    {
      method: "get",
      path: "/favourites",
      summary: "List the caller's favourite venues, newest first",
      access: "member",
      response: venueListSchema,
    },
    (dependencies, { session }) => listLinkedVenues(dependencies, "favourites", session.user.id),
  ),
  ...defineWriteRoutes("favourites"),
  defineRoute(
    {
      method: "get",
      path: "/subscriptions",
      summary: "List the caller's subscribed venues with their current events",
      access: "member",
      response: subscriptionListSchema,
    },
    (dependencies, { session }) => listSubscribedVenues(dependencies, session.user.id),
  ),
  ...defineWriteRoutes("subscriptions"),
];
