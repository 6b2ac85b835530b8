import { z } from "zod";
import { LIMITS } from "./limits";
import { createQueryNumberSchema, languageSchema, searchQuerySchema } from "./primitives.validator";

export const DEFAULT_RADIUS_KM = 5;

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

export const coordinatesSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export type Coordinates = z.output<typeof coordinatesSchema>;

/** ISO 3166 alpha-2. */
export const countrySchema = z
  .string()
  .trim()
  .regex(/^[A-Za-z]{2}$/)
  .toUpperCase();

export const coordinatesQuerySchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lng: createQueryNumberSchema(longitudeSchema),
});

export const radiusQuerySchema = coordinatesQuerySchema.extend({
  radiusKm: createQueryNumberSchema(z.number().gt(0).max(LIMITS.radiusKm)).default(
    DEFAULT_RADIUS_KM,
  ),
});
export type RadiusQuery = z.output<typeof radiusQuerySchema>;

export const geocodeQuerySchema = coordinatesQuerySchema.partial().extend({
  q: searchQuerySchema,
  language: languageSchema.optional(),
});
export type GeocodeQuery = z.output<typeof geocodeQuerySchema>;

export const placeSchema = coordinatesSchema.extend({
  name: z.string(),
  region: z.string().nullable(),
  country: z.string(),
  /** In the query's language, because Hermes has no `Intl.DisplayNames`. */
  countryName: z.string(),
  /** True when the place is a guess: a corrected query, one of several namesakes, or obscure. */
  isFuzzyMatch: z.boolean(),
  /** The extent of a wine region. */
  radiusKm: z.number().optional(),
});
export type Place = z.output<typeof placeSchema>;
export const placeListSchema = z.array(placeSchema);
