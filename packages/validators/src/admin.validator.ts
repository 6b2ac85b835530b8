import { z } from "zod";
import { claimSchema } from "./claims.validator";
import { VENUE_STATUSES } from "./constants";
import { LIMITS } from "./limits";
import { listingStateSchema } from "./operator.validator";
import {
  countSchema,
  createMultilineTextSchema,
  createOptionalSchema,
  createOptionalTextSchema,
  createPageSchema,
  idSchema,
  pageQuerySchema,
  queryBooleanSchema,
  searchQuerySchema,
  timestampInputSchema,
} from "./primitives.validator";
import { venueRatingDetailSchema, wineRatingDetailSchema } from "./ratings.validator";
import { openReportSchema } from "./reports.validator";
import { userSchema } from "./users.validator";
import { venueDetailSchema } from "./venue-details.validator";
import { newVenueSchema } from "./venues.validator";

export const adminCountsSchema = z.object({
  pendingClaimCount: countSchema,
  openReportCount: countSchema,
  pendingVenueCount: countSchema,
  /** Ratings created in the last seven days. */
  recentRatingCount: countSchema,
});
export type AdminCounts = z.output<typeof adminCountsSchema>;

export const adminUserSchema = userSchema.pick({
  id: true,
  email: true,
  displayName: true,
  suspended: true,
});
export type AdminUser = z.output<typeof adminUserSchema>;
export const adminUserPageSchema = createPageSchema(adminUserSchema);
export const updateSuspensionSchema = z.object({ suspended: z.boolean() });

export const venueDecisionSchema = z.object({
  status: z.enum(VENUE_STATUSES),
  /** Why the venue is hidden. Its operators receive it by e-mail. */
  reason: createOptionalSchema(createMultilineTextSchema(LIMITS.reasonLength)),
});
export type VenueDecision = z.output<typeof venueDecisionSchema>;

export const createVenueSchema = newVenueSchema.extend({
  id: createOptionalSchema(idSchema),
  status: z.enum(["pending", "approved"]).default("pending"),
});
export type CreateVenueInput = z.output<typeof createVenueSchema>;

export const venueIdListSchema = z.object({
  venueIds: z.array(idSchema).max(LIMITS.venuesPerStatusChange),
});
export type VenueIdList = z.output<typeof venueIdListSchema>;

/** Applies only to the venues that still have `previousStatus`. */
export const venueStatusChangeSchema = venueIdListSchema.extend({
  ...venueDecisionSchema.shape,
  previousStatus: z.enum(VENUE_STATUSES),
});
export type VenueStatusChange = z.output<typeof venueStatusChangeSchema>;

export const adminVenueSchema = venueDetailSchema
  .pick({
    id: true,
    name: true,
    address: true,
    lat: true,
    lng: true,
    country: true,
    phone: true,
    formattedPhone: true,
    website: true,
    activeWineCount: true,
  })
  .extend({
    ...listingStateSchema.shape,
    /** The administrator's decision: `approved` even while the position is approximate. */
    status: z.enum(VENUE_STATUSES),
    operators: z.array(adminUserSchema),
    /** The addresses with an invitation that can still be accepted. */
    invitedEmails: z.array(z.string()),
    hasPendingClaim: z.boolean(),
  });
export type AdminVenue = z.output<typeof adminVenueSchema>;
export const adminVenuePageSchema = createPageSchema(adminVenueSchema);

export const adminVenueQuerySchema = pageQuerySchema.extend({
  /** `pending` selects the venues that await a decision, and `approved` those that guests see. */
  status: z.enum(VENUE_STATUSES).optional(),
  /** Selects the venues, other than hidden ones, that have no operator or no exact position. */
  missing: z.enum(["operator", "position"]).optional(),
  q: searchQuerySchema.optional(),
});
export type AdminVenueQuery = z.output<typeof adminVenueQuerySchema>;

const similarVenueSchema = adminVenueSchema
  .pick({ id: true, name: true, address: true })
  .extend({ isListed: z.boolean() });
export type SimilarVenue = z.output<typeof similarVenueSchema>;

const adminClaimSchema = claimSchema.extend({
  claimant: adminUserSchema,
  venue: adminVenueSchema,
  /** The claim created `venue`. */
  isVenueProposal: z.boolean(),
  /** The venues of which a proposed one may be a duplicate. */
  similarVenues: z.array(similarVenueSchema),
});
export type AdminClaim = z.output<typeof adminClaimSchema>;
export const adminClaimPageSchema = createPageSchema(adminClaimSchema);

/** With the `updatedAt` that the administrator saw, a claim that has changed since is not approved. */
export const approveClaimQuerySchema = z.object({ updatedAt: timestampInputSchema.optional() });

export const reassignClaimSchema = z.object({ venueId: idSchema });

export const rejectClaimSchema = z.object({
  reason: createMultilineTextSchema(LIMITS.reasonLength).min(1),
});
export type RejectClaimInput = z.output<typeof rejectClaimSchema>;

export const adminRatingSchema = z.discriminatedUnion("type", [
  wineRatingDetailSchema.extend({ author: adminUserSchema }),
  venueRatingDetailSchema.extend({
    author: adminUserSchema,
    replyAuthor: adminUserSchema.nullable(),
  }),
]);
export type AdminRating = z.output<typeof adminRatingSchema>;
export const adminRatingPageSchema = createPageSchema(adminRatingSchema);

export const adminRatingQuerySchema = pageQuerySchema.extend({
  hidden: queryBooleanSchema.optional(),
});
export type AdminRatingQuery = z.output<typeof adminRatingQuerySchema>;

export const moderateRatingSchema = z
  .object({ hidden: z.boolean(), reason: createOptionalTextSchema(LIMITS.reasonLength) })
  .refine(({ hidden, reason }) => !hidden || reason !== null, {
    path: ["reason"],
    message: "reason is required when hidden is true",
  });
export type ModerateRatingRequest = z.input<typeof moderateRatingSchema>;
export type ModerateRatingInput = z.output<typeof moderateRatingSchema>;

const adminReportSchema = openReportSchema.extend({
  /** Set when the target is a rating or a reply. */
  rating: adminRatingSchema.nullable(),
  /** The first few of the `reportCount` reporters. */
  reporters: z.array(adminUserSchema),
});
export type AdminReport = z.output<typeof adminReportSchema>;
export const adminReportPageSchema = createPageSchema(adminReportSchema);
