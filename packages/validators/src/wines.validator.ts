import { z } from "zod";
import { CURRENCIES, WINE_COLOURS } from "./constants";
import { countrySchema } from "./geography.validator";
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
  searchQuerySchema,
} from "./primitives.validator";
import { venueSummarySchema } from "./venues.validator";

export const WINE_SWEETNESS_LEVELS = ["dry", "medium_dry", "medium_sweet", "sweet"] as const;
export type WineSweetness = (typeof WINE_SWEETNESS_LEVELS)[number];

export const WINE_TAGS = ["natural", "organic", "alcohol_free"] as const;
export type WineTag = (typeof WINE_TAGS)[number];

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
  sweetness: z.enum(WINE_SWEETNESS_LEVELS).nullable().default(null),
  /** Such as `pozdní sběr`, `DOCG` or `Brut`. Part of the wine's identity, shown with its name. */
  designation: z.string().default(""),
  /** ISO 3166 alpha-2. */
  country: z.string().nullable().default(null),
  region: z.string().default(""),
  tags: z.array(z.enum(WINE_TAGS)).default([]),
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

/** The fields that an operator edits, without defaults. */
export const wineFieldsSchema = z.object({
  name: createTextSchema(LIMITS.nameLength).min(1),
  producer: createTextSchema(LIMITS.nameLength),
  vintage: z.int().min(MIN_VINTAGE).max(MAX_VINTAGE).nullable(),
  colour: z.enum(WINE_COLOURS),
  sparkling: z.boolean(),
  sweetness: z.enum(WINE_SWEETNESS_LEVELS).nullable(),
  designation: createTextSchema(LIMITS.designationLength),
  country: countrySchema.nullable(),
  region: createTextSchema(LIMITS.regionLength),
  tags: z
    .array(z.enum(WINE_TAGS))
    .max(WINE_TAGS.length, { abort: true })
    .overwrite((tags) => WINE_TAGS.filter((tag) => tags.includes(tag))),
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
    sweetness: shape.sweetness.default(null),
    designation: shape.designation.default(""),
    country: shape.country.default(null),
    region: shape.region.default(""),
    tags: shape.tags.default([]),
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

/**
 * A value that is sent with the `previous` one that it was edited from is merged, not replaced.
 * `previousPour` is that of `glassMl` and `priceMinor`, which change as one value.
 */
export const updateWineSchema = wineFieldsSchema
  .extend({ previousPour: pourSchema, previousExtraPours: shape.extraPours })
  .partial();
export type UpdateWineInput = z.output<typeof updateWineSchema>;

export const inactiveWineQuerySchema = pageQuerySchema.extend({ q: searchQuerySchema.optional() });
export type InactiveWineQuery = z.output<typeof inactiveWineQuerySchema>;
export const winePageSchema = createPageSchema(wineSchema);
