import { z } from "zod";
import { claimSchema } from "./claims.validator";
import { VENUE_STATUSES } from "./constants";
import { LIMITS } from "./limits";
import {
  countSchema,
  createMultilineTextSchema,
  createOptionalTextSchema,
  createPageSchema,
  idSchema,
  pageQuerySchema,
  queryBooleanSchema,
  searchQuerySchema,
} from "./primitives.validator";
import { venueRatingDetailSchema, wineRatingDetailSchema } from "./ratings.validator";
import { openReportSchema } from "./reports.validator";
import { userSchema } from "./users.validator";
import { venueDetailSchema } from "./venue-details.validator";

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

export const updateVenueStatusSchema = z.object({ status: z.enum(VENUE_STATUSES) });

export const venueIdListSchema = z.object({
  venueIds: z.array(idSchema).max(LIMITS.venuesPerStatusChange),
});
export type VenueIdList = z.output<typeof venueIdListSchema>;

/** Applies only to the venues that still have `previousStatus`. */
export const venueStatusChangeSchema = venueIdListSchema.extend({
  status: z.enum(VENUE_STATUSES),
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
    ...updateVenueStatusSchema.shape,
    operators: z.array(adminUserSchema),
    hasPendingClaim: z.boolean(),
  });
export type AdminVenue = z.output<typeof adminVenueSchema>;
export const adminVenuePageSchema = createPageSchema(adminVenueSchema);

export const adminVenueQuerySchema = pageQuerySchema.extend({
  status: z.enum(VENUE_STATUSES).optional(),
  q: searchQuerySchema.optional(),
});
export type AdminVenueQuery = z.output<typeof adminVenueQuerySchema>;

const adminClaimSchema = claimSchema.extend({ claimant: adminUserSchema, venue: adminVenueSchema });
export type AdminClaim = z.output<typeof adminClaimSchema>;
export const adminClaimPageSchema = createPageSchema(adminClaimSchema);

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
