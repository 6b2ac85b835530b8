import { z } from "zod";
import { VENUE_STATUSES } from "./constants";
import { LIMITS } from "./limits";
import { countSchema, createListSchema, createMultilineTextSchema } from "./primitives.validator";
import { venueRatingSchema, wineRatingSchema } from "./ratings.validator";
import { venueDetailSchema } from "./venue-details.validator";
import { venueRatingAveragesSchema, venueSummarySchema } from "./venues.validator";
import { wineSchema } from "./wines.validator";

/** Operators are asked to confirm a wine list that has not changed for this long. */
export const CONFIRMATION_PERIOD_DAYS = 30;

export const listingStateSchema = z.object({
  /** `approved` exactly when guests see the venue. */
  status: z.enum(VENUE_STATUSES),
  /** An administrator has confirmed the preservation system. Hiding the venue keeps this. */
  isEquipmentApproved: z.boolean(),
  /** The position is that of the town, so the venue stays `pending` even when it is approved. */
  isPositionApproximate: z.boolean(),
  hiddenReason: z.string().nullable(),
});
export type ListingState = z.output<typeof listingStateSchema>;

const operatorVenueSummarySchema = venueSummarySchema.extend(listingStateSchema.shape);
export type OperatorVenueSummary = z.output<typeof operatorVenueSummarySchema>;
export const operatorVenueListSchema = createListSchema(operatorVenueSummarySchema);

/** Includes the most recent inactive wines and past events. */
export const operatorVenueSchema = venueDetailSchema.extend({
  ...listingStateSchema.shape,
  /** The cursor of the inactive wines that `wines` omits. */
  olderWinesCursor: z.string().nullable().default(null),
});
export type OperatorVenue = z.output<typeof operatorVenueSchema>;

export const venueAudienceSchema = z.object({
  favouriteCount: countSchema,
  subscriberCount: countSchema,
  /** Subscribers who have notifications enabled and a registered device. */
  notifiedSubscriberCount: countSchema,
});
export type VenueAudience = z.output<typeof venueAudienceSchema>;

export const operatorReplySchema = z.object({
  reply: createMultilineTextSchema(LIMITS.commentLength).min(1),
});
export type OperatorReplyInput = z.output<typeof operatorReplySchema>;

export const venueFeedbackSchema = z.object({
  ratingCount: countSchema,
  /** Available to the operator from the first visible rating. */
  ratingAvg: venueRatingAveragesSchema.nullable(),
  /** Venue ratings by the rounded mean of their criteria; index 0 counts one star. */
  starDistribution: z.array(countSchema).length(5),
  /** The last twelve UTC months as `YYYY-MM`, oldest first. */
  monthlyTrend: z.array(
    z.object({ month: z.string(), ratingAvg: z.number().nullable(), ratingCount: countSchema }),
  ),
  bestWines: z.array(wineSchema),
  /** Shares no wine with `bestWines`. */
  worstWines: z.array(wineSchema),
  recentVenueRatings: z.array(venueRatingSchema),
  recentWineRatings: z.array(wineRatingSchema.extend({ wineName: z.string() })),
});
export type VenueFeedback = z.output<typeof venueFeedbackSchema>;
