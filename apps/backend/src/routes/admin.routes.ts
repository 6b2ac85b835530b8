import { API } from "@decivino/common";
import { LIMITS } from "@decivino/validators";
import {
  changeVenueStatuses,
  createVenue,
  deleteVenue,
  listAdminVenues,
  setVenueStatus,
} from "../controllers/admin-venues.controller";
import { moderateRating, setUserSuspended } from "../controllers/moderation.controller";
import { listRatingDetails } from "../controllers/rating-lists.controller";
import { countAdminQueues } from "../controllers/task-counts.controller";
import { importVenues } from "../controllers/venue-import.controller";
import { defineRoute } from "./define-route";

export const adminRoutes = [
  defineRoute(API.admin.getCounts, countAdminQueues),
  defineRoute(API.admin.listVenues, (dependencies, { query }) =>
    listAdminVenues(dependencies, query),
  ),
  defineRoute(API.admin.listUnclaimedVenueIds, async ({ dataStore }, { query }) => ({
    venueIds: await dataStore.venues.listUnclaimedPendingIds(query.q, LIMITS.venuesPerStatusChange),
  })),
  defineRoute(API.admin.changeVenueStatuses, (dependencies, { body }) =>
    changeVenueStatuses(dependencies, body),
  ),
  defineRoute(API.admin.setVenueStatus, (dependencies, { params, body }) =>
    setVenueStatus(dependencies, params.id, body),
  ),
  defineRoute(API.admin.createVenue, (dependencies, { session, body }) =>
    createVenue(dependencies, session.user.id, body),
  ),
  defineRoute(API.admin.importVenues, async (dependencies, { context, query }) =>
    importVenues(
      dependencies,
      new Uint8Array(await context.req.arrayBuffer()),
      query,
      LIMITS.uploadedVenueCount,
    ),
  ),
  defineRoute(API.admin.deleteVenue, (dependencies, { params }) =>
    deleteVenue(dependencies, params.id),
  ),
  defineRoute(API.admin.listRatings, ({ dataStore }, { query: { cursor, ...filter } }) =>
    listRatingDetails(dataStore, filter, cursor),
  ),
  defineRoute(API.admin.moderateRating, (dependencies, { params, body }) =>
    moderateRating(dependencies, params.id, body),
  ),
  defineRoute(API.admin.listSuspendedUsers, ({ dataStore }, { query }) =>
    dataStore.users.listSuspendedPage(query.cursor),
  ),
  defineRoute(API.admin.setUserSuspended, (dependencies, { session, params, body }) =>
    setUserSuspended(dependencies, session.user.id, params.id, body.suspended),
  ),
];
