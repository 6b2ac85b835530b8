import { z } from "zod";
import { CURRENCIES, WINE_COLOURS } from "./constants";
import { radiusQuerySchema } from "./geography.validator";
import {
  countSchema,
  createListSchema,
  createPageSchema,
  createQueryNumberSchema,
  pageQuerySchema,
  queryBooleanSchema,
  searchQuerySchema,
  timestampInputSchema,
} from "./primitives.validator";
import { venueSummarySchema } from "./venues.validator";
import {
  pourSchema,
  WINE_SWEETNESS_LEVELS,
  WINE_TAGS,
  wineSchema,
  wineWithVenueSchema,
} from "./wines.validator";

/** A comma-separated query parameter. */
function createQueryListSchema<const Value extends string>(
  values: readonly Value[],
): z.ZodOptional<z.ZodType<Value[], unknown>> {
  return z
    .preprocess(
      (text) => (typeof text === "string" ? text.split(",").map((item) => item.trim()) : text),
      z.array(z.enum(values)).overwrite((items) => [...new Set(items)]),
    )
    .optional()
    .meta({ param: { explode: false } });
}

const wineFilterSchema = z.object({
  q: searchQuerySchema.optional(),
  colour: createQueryListSchema(WINE_COLOURS),
  sparkling: queryBooleanSchema.optional(),
  sweetness: createQueryListSchema(WINE_SWEETNESS_LEVELS),
  tags: createQueryListSchema(WINE_TAGS),
  currency: z.enum(CURRENCIES).optional(),
  /** Met by any pour. */
  maxPriceMinor: createQueryNumberSchema(pourSchema.shape.priceMinor).optional(),
});
export type WineFilter = z.output<typeof wineFilterSchema>;

export const venueMatchesQuerySchema = radiusQuerySchema
  .extend({
    ...pageQuerySchema.shape,
    ...wineFilterSchema.shape,
    /** Only venues that are open at this instant. */
    openAt: timestampInputSchema.optional(),
  })
  .refine(({ maxPriceMinor, currency }) => maxPriceMinor === undefined || currency !== undefined, {
    path: ["currency"],
    message: "is required with maxPriceMinor",
  });
export type VenueMatchesQuery = z.output<typeof venueMatchesQuerySchema>;

export const WINE_SORT_ORDERS = ["distance", "rating", "price"] as const;
export type WineSortOrder = (typeof WINE_SORT_ORDERS)[number];

export const wineSearchQuerySchema = venueMatchesQuerySchema.safeExtend({
  sort: z.enum(WINE_SORT_ORDERS).default("distance"),
});
export type WineSearchQuery = z.output<typeof wineSearchQuerySchema>;

export const wineSearchPageSchema = createPageSchema(wineWithVenueSchema);
export const wineOfferListSchema = createListSchema(wineWithVenueSchema);

const venueMatchesSchema = z.object({
  venue: venueSummarySchema,
  /** The best few of the matches. */
  wines: z.array(wineSchema),
  matchCount: countSchema,
});
export type VenueMatches = z.output<typeof venueMatchesSchema>;
export const venueMatchesPageSchema = createPageSchema(venueMatchesSchema);
