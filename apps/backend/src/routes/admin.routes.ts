import { API } from "@decivino/common";
import { LIMITS } from "@decivino/validators";
import {
  changeVenueStatuses,
  listAdminVenues,
  setVenueStatus,
} from "../controllers/admin-venues.controller";
import {
  countAdminQueues,
  moderateRating,
  setUserSuspended,
} from "../controllers/moderation.controller";
import { endOperatorAccess } from "../controllers/operator-access";
import { listRatingDetails } from "../controllers/rating-lists.controller";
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
    setVenueStatus(dependencies, params.id, body.status),
  ),
  defineRoute(API.admin.removeOperator, ({ dataStore }, { params }) =>
    dataStore.runTransaction(async (transaction) => {
      await transaction.users.lockUser(params.userId);
      await endOperatorAccess(transaction, { userId: params.userId, venueId: params.id });
    }),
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
