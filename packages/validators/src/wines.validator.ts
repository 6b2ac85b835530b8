import { z } from "zod";
import { CURRENCIES, WINE_COLOURS } from "./constants";
import { radiusQuerySchema } from "./geography.validator";
import { LIMITS, MAX_VINTAGE, MIN_GLASS_ML, MIN_VINTAGE } from "./limits";
import {
  countSchema,
  createMultilineTextSchema,
  createOptionalSchema,
  createPageSchema,
  createTextSchema,
  describeIssue,
  idSchema,
  pageQuerySchema,
  queryBooleanSchema,
  searchQuerySchema,
} from "./primitives.validator";
import { venueSummarySchema } from "./venues.validator";

export const pourSchema = z.object({
  glassMl: z.int().min(MIN_GLASS_ML).max(LIMITS.glassMl),
  priceMinor: z.int().min(0).max(LIMITS.priceMinor),
});
export type Pour = z.output<typeof pourSchema>;

export const wineSchema = z.object({
  id: idSchema,
  venueId: idSchema,
  name: z.string(),
  producer: z.string(),
  vintage: z.int().nullable(),
  colour: z.enum(WINE_COLOURS),
  sparkling: z.boolean(),
  ...pourSchema.shape,
  currency: z.enum(CURRENCIES),
  extraPours: z.array(pourSchema),
  description: z.string(),
  active: z.boolean(),
  ratingAvg: z.number().nullable(),
  ratingCount: countSchema,
});
export type Wine = z.output<typeof wineSchema>;

export const wineWithVenueSchema = wineSchema.extend({ venue: venueSummarySchema });
export type WineWithVenue = z.output<typeof wineWithVenueSchema>;
export const wineSearchPageSchema = createPageSchema(wineWithVenueSchema);

export const WINE_SORT_ORDERS = ["distance", "rating", "price"] as const;
export type WineSortOrder = (typeof WINE_SORT_ORDERS)[number];

export const wineSearchQuerySchema = radiusQuerySchema.extend({
  ...pageQuerySchema.shape,
  q: searchQuerySchema.optional(),
  colour: z.enum(WINE_COLOURS).optional(),
  sparkling: queryBooleanSchema.optional(),
  sort: z.enum(WINE_SORT_ORDERS).default("distance"),
});
export type WineSearchQuery = z.output<typeof wineSearchQuerySchema>;

/** The fields that an operator edits, without defaults. */
export const wineFieldsSchema = z.object({
  name: createTextSchema(LIMITS.nameLength).min(1),
  producer: createTextSchema(LIMITS.nameLength),
  vintage: z.int().min(MIN_VINTAGE).max(MAX_VINTAGE).nullable(),
  colour: z.enum(WINE_COLOURS),
  sparkling: z.boolean(),
  ...pourSchema.shape,
  currency: z.enum(CURRENCIES),
  extraPours: z.array(pourSchema).max(LIMITS.extraPourCount, { abort: true }),
  description: createMultilineTextSchema(LIMITS.descriptionLength),
  active: z.boolean(),
});
export type WineFields = z.output<typeof wineFieldsSchema>;

export function hasDistinctPourVolumes({
  glassMl,
  extraPours,
}: Pick<WineFields, "glassMl" | "extraPours">): boolean {
  return (
    new Set([glassMl, ...extraPours.map((pour) => pour.glassMl)]).size === extraPours.length + 1
  );
}

const { shape } = wineFieldsSchema;

export const createWineSchema = wineFieldsSchema
  .extend({
    id: createOptionalSchema(idSchema),
    producer: shape.producer.default(""),
    vintage: shape.vintage.default(null),
    sparkling: shape.sparkling.default(false),
    /** Defaults to the currency of the venue's country. */
    currency: createOptionalSchema(shape.currency),
    extraPours: shape.extraPours.default([]),
    description: shape.description.default(""),
    active: shape.active.default(true),
  })
  .refine(hasDistinctPourVolumes, {
    path: ["extraPours"],
    ...describeIssue(
      "duplicate_pour",
      "glassMl must differ between the standard glass and each extra pour",
    ),
  });
export type CreateWineRequest = z.input<typeof createWineSchema>;
export type CreateWineInput = z.output<typeof createWineSchema>;

/** With `previousExtraPours`, the value that it was edited from, `extraPours` is merged, not replaced. */
export const updateWineSchema = wineFieldsSchema
  .extend({ previousExtraPours: shape.extraPours })
  .partial();
export type UpdateWineInput = z.output<typeof updateWineSchema>;
