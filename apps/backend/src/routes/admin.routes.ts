import {
  adminCountsSchema,
  adminRatingPageSchema,
  adminRatingQuerySchema,
  adminRatingSchema,
  adminUserPageSchema,
  adminUserSchema,
  adminVenuePageSchema,
  adminVenueQuerySchema,
  adminVenueSchema,
  idParamsSchema,
  LIMITS,
  moderateRatingSchema,
  pageQuerySchema,
  updateSuspensionSchema,
  updateVenueStatusSchema,
  userIdParamsSchema,
  venueIdListSchema,
  venueStatusChangeSchema,
} from "@decivino/validators";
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
import { listRatingDetails } from "../controllers/rating-lists.controller";
import { defineRoute } from "./define-route";

export const adminRoutes = [
  defineRoute(
    {
      method: "get",
      path: "/admin/counts",
      summary: "Count the claims, reports and venues that await a decision, and recent ratings",
      access: "admin",
      response: adminCountsSchema,
    },
    countAdminQueues,
  ),
  defineRoute(
    {
      method: "get",
      path: "/admin/venues",
      summary: "List venues of any status by name",
      access: "admin",
      query: adminVenueQuerySchema,
      response: adminVenuePageSchema,
    },
    (dependencies, { query }) => listAdminVenues(dependencies, query),
  ),
  defineRoute(
    {
      method: "get",
      path: "/admin/venues/unclaimed",
      summary: "List the IDs of the first pending venues, by name, that have no pending claim",
      access: "admin",
      query: adminVenueQuerySchema.pick({ q: true }),
      response: venueIdListSchema,
    },
    async ({ dataStore }, { query }) => ({
      venueIds: await dataStore.venues.listUnclaimedPendingIds(
        query.q,
        LIMITS.venuesPerStatusChange,
      ),
    }),
  ),
  defineRoute(
    {
      method: "patch",
      path: "/admin/venues",
      summary: "Change the status of the venues that still have previousStatus, and list their IDs",
      access: "admin",
      body: venueStatusChangeSchema,
      response: venueIdListSchema,
    },
    (dependencies, { body }) => changeVenueStatuses(dependencies, body),
  ),
  defineRoute(
    {
      method: "patch",
      path: "/admin/venues/{id}",
      summary: "Approve, hide or restore a venue",
      access: "admin",
      params: idParamsSchema,
      body: updateVenueStatusSchema,
      response: adminVenueSchema,
    },
    (dependencies, { params, body }) => setVenueStatus(dependencies, params.id, body.status),
  ),
  defineRoute(
    {
      method: "delete",
      path: "/admin/venues/{id}/operators/{userId}",
      summary: "Remove an operator from a venue",
      access: "admin",
      params: idParamsSchema.extend(userIdParamsSchema.shape),
    },
    ({ dataStore }, { params }) => dataStore.operators.removeLink(params.userId, params.id),
  ),
  defineRoute(
    {
      method: "get",
      path: "/admin/ratings",
      summary: "List ratings, hidden or not, newest first",
      access: "admin",
      query: adminRatingQuerySchema,
      response: adminRatingPageSchema,
    },
    ({ dataStore }, { query: { cursor, ...filter } }) =>
      listRatingDetails(dataStore, filter, cursor),
  ),
  defineRoute(
    {
      method: "patch",
      path: "/admin/ratings/{id}",
      summary: "Hide or restore a rating",
      access: "admin",
      params: idParamsSchema,
      body: moderateRatingSchema,
      response: adminRatingSchema,
    },
    (dependencies, { params, body }) => moderateRating(dependencies, params.id, body),
  ),
  defineRoute(
    {
      method: "get",
      path: "/admin/users/suspended",
      summary: "List suspended users, newest account first",
      access: "admin",
      query: pageQuerySchema,
      response: adminUserPageSchema,
    },
    ({ dataStore }, { query }) => dataStore.users.listSuspendedPage(query.cursor),
  ),
  defineRoute(
    {
      method: "patch",
      path: "/admin/users/{id}",
      summary: "Suspend or reinstate a user",
      access: "admin",
      params: idParamsSchema,
      body: updateSuspensionSchema,
      response: adminUserSchema,
    },
    (dependencies, { session, params, body }) =>
      setUserSuspended(dependencies, session.user.id, params.id, body.suspended),
  ),
];
