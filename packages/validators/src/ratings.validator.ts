import { z } from "zod";
import { LIMITS } from "./limits";
import {
  createOptionalTextSchema,
  createPageSchema,
  idSchema,
  timestampSchema,
} from "./primitives.validator";
import { wineSchema } from "./wines.validator";

/** What tells a rated or reported wine from another of the same name. */
export const wineSummarySchema = wineSchema.pick({
  name: true,
  designation: true,
  producer: true,
  vintage: true,
  colour: true,
  sparkling: true,
});
export type WineSummary = z.output<typeof wineSummarySchema>;

const starsSchema = z.int().min(1).max(5);
const criteriaShape = {
  wine: starsSchema,
  service: starsSchema,
  ambience: starsSchema,
  value: starsSchema,
};

export const upsertWineRatingSchema = z.object({
  stars: starsSchema,
  note: createOptionalTextSchema(LIMITS.wineNoteLength),
});
export type UpsertWineRatingRequest = z.input<typeof upsertWineRatingSchema>;
export type UpsertWineRatingInput = z.output<typeof upsertWineRatingSchema>;

export const upsertVenueRatingSchema = z.object({
  ...criteriaShape,
  comment: createOptionalTextSchema(LIMITS.commentLength),
});
export type UpsertVenueRatingRequest = z.input<typeof upsertVenueRatingSchema>;
export type UpsertVenueRatingInput = z.output<typeof upsertVenueRatingSchema>;

const ratingBaseSchema = z.object({
  id: idSchema,
  userId: idSchema,
  authorName: z.string().nullable(),
  createdAt: timestampSchema,
  /** Later than `createdAt` once the author has changed the rating. */
  updatedAt: timestampSchema,
});

export const wineRatingSchema = ratingBaseSchema.extend({
  wineId: idSchema,
  stars: starsSchema,
  note: z.string().nullable(),
});
export type WineRating = z.output<typeof wineRatingSchema>;
export const wineRatingPageSchema = createPageSchema(wineRatingSchema);

const operatorWineRatingSchema = wineRatingSchema.extend({ wineSummary: wineSummarySchema });
export type OperatorWineRating = z.output<typeof operatorWineRatingSchema>;
export const operatorWineRatingPageSchema = createPageSchema(operatorWineRatingSchema);

export const venueRatingSchema = ratingBaseSchema.extend({
  venueId: idSchema,
  ...criteriaShape,
  comment: z.string().nullable(),
  operatorReply: z.string().nullable(),
  /** The author has changed the rating since the reply was written. */
  isReplyOutdated: z.boolean().default(false),
});
export type VenueRating = z.output<typeof venueRatingSchema>;
export const venueRatingPageSchema = createPageSchema(venueRatingSchema);

/** Fields that only the rating's author and administrators receive. */
const ratingDetailShape = {
  hidden: z.boolean(),
  hiddenReason: z.string().nullable(),
  /** The author now operates the venue, so the rating is in no public list or average. */
  isByOperator: z.boolean().default(false),
  venueId: idSchema,
  venueName: z.string(),
  /** False when the wine is inactive or the venue is not approved. */
  isTargetPublic: z.boolean(),
};

export const wineRatingDetailSchema = wineRatingSchema.extend({
  type: z.literal("wine"),
  wineName: z.string(),
  wineSummary: wineSummarySchema.nullable().default(null),
  ...ratingDetailShape,
});
export type WineRatingDetail = z.output<typeof wineRatingDetailSchema>;

export const venueRatingDetailSchema = venueRatingSchema.extend({
  type: z.literal("venue"),
  ...ratingDetailShape,
});
export type VenueRatingDetail = z.output<typeof venueRatingDetailSchema>;

export const ratingDetailSchema = z.discriminatedUnion("type", [
  wineRatingDetailSchema,
  venueRatingDetailSchema,
]);
export type RatingDetail = z.output<typeof ratingDetailSchema>;
export const ratingDetailPageSchema = createPageSchema(ratingDetailSchema);

export const ownWineRatingSchema = z.object({ rating: wineRatingDetailSchema.nullable() });
export type OwnWineRating = z.output<typeof ownWineRatingSchema>;

export const ownVenueRatingSchema = z.object({ rating: venueRatingDetailSchema.nullable() });
export type OwnVenueRating = z.output<typeof ownVenueRatingSchema>;
