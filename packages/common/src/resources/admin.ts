import {
  adminClaimPageSchema,
  adminCountsSchema,
  adminRatingPageSchema,
  adminRatingSchema,
  adminReportPageSchema,
  adminUserPageSchema,
  adminUserSchema,
  adminVenuePageSchema,
  adminVenueSchema,
  claimSchema,
  venueIdListSchema,
  type AdminClaim,
  type AdminCounts,
  type AdminRating,
  type AdminRatingQuery,
  type AdminReport,
  type AdminUser,
  type AdminVenue,
  type AdminVenueQuery,
  type Claim,
  type ModerateRatingRequest,
  type Page,
  type RejectClaimInput,
  type VenueIdList,
  type VenueStatus,
  type VenueStatusChange,
} from "@decivino/validators";
import { noContentSchema, type Transport } from "../transport";

export type AdminResource = {
  getCounts: () => Promise<AdminCounts>;
  listClaims: (cursor?: string) => Promise<Page<AdminClaim>>;
  approveClaim: (claimId: string) => Promise<Claim>;
  rejectClaim: (claimId: string, input: RejectClaimInput) => Promise<Claim>;
  listVenues: (query: AdminVenueQuery) => Promise<Page<AdminVenue>>;
  setVenueStatus: (venueId: string, status: VenueStatus) => Promise<AdminVenue>;
  listUnclaimedVenueIds: (q?: string) => Promise<VenueIdList>;
  /** Returns the venues that changed. */
  changeVenueStatuses: (change: VenueStatusChange) => Promise<VenueIdList>;
  removeOperator: (venueId: string, userId: string) => Promise<void>;
  listReports: (cursor?: string) => Promise<Page<AdminReport>>;
  resolveReport: (reportId: string) => Promise<void>;
  listRatings: (query?: AdminRatingQuery) => Promise<Page<AdminRating>>;
  moderateRating: (ratingId: string, input: ModerateRatingRequest) => Promise<AdminRating>;
  listSuspendedUsers: (cursor?: string) => Promise<Page<AdminUser>>;
  setUserSuspended: (userId: string, suspended: boolean) => Promise<AdminUser>;
};

export function createAdminResource(sendRequest: Transport): AdminResource {
  return {
    getCounts: () =>
      sendRequest({ method: "GET", path: "/admin/counts", schema: adminCountsSchema }),
    listClaims: (cursor) =>
      sendRequest({
        method: "GET",
        path: "/admin/claims",
        query: { cursor },
        schema: adminClaimPageSchema,
      }),
    approveClaim: (claimId) =>
      sendRequest({
        method: "POST",
        path: `/admin/claims/${claimId}/approve`,
        schema: claimSchema,
      }),
    rejectClaim: (claimId, input) =>
      sendRequest({
        method: "POST",
        path: `/admin/claims/${claimId}/reject`,
        json: input,
        schema: claimSchema,
      }),
    listVenues: (query) =>
      sendRequest({ method: "GET", path: "/admin/venues", query, schema: adminVenuePageSchema }),
    setVenueStatus: (venueId, status) =>
      sendRequest({
        method: "PATCH",
        path: `/admin/venues/${venueId}`,
        json: { status },
        schema: adminVenueSchema,
      }),
    listUnclaimedVenueIds: (q) =>
      sendRequest({
        method: "GET",
        path: "/admin/venues/unclaimed",
        query: { q },
        schema: venueIdListSchema,
      }),
    changeVenueStatuses: (change) =>
      sendRequest({
        method: "PATCH",
        path: "/admin/venues",
        json: change,
        schema: venueIdListSchema,
      }),
    removeOperator: (venueId, userId) =>
      sendRequest({
        method: "DELETE",
        path: `/admin/venues/${venueId}/operators/${userId}`,
        schema: noContentSchema,
      }),
    listReports: (cursor) =>
      sendRequest({
        method: "GET",
        path: "/admin/reports",
        query: { cursor },
        schema: adminReportPageSchema,
      }),
    resolveReport: (reportId) =>
      sendRequest({
        method: "POST",
        path: `/admin/reports/${reportId}/resolve`,
        schema: noContentSchema,
      }),
    listRatings: (query) =>
      sendRequest({
        method: "GET",
        path: "/admin/ratings",
        query,
        schema: adminRatingPageSchema,
      }),
    moderateRating: (ratingId, input) =>
      sendRequest({
        method: "PATCH",
        path: `/admin/ratings/${ratingId}`,
        json: input,
        schema: adminRatingSchema,
      }),
    listSuspendedUsers: (cursor) =>
      sendRequest({
        method: "GET",
        path: "/admin/users/suspended",
        query: { cursor },
        schema: adminUserPageSchema,
      }),
    setUserSuspended: (userId, suspended) =>
      sendRequest({
        method: "PATCH",
        path: `/admin/users/${userId}`,
        json: { suspended },
        schema: adminUserSchema,
      }),
  };
}
