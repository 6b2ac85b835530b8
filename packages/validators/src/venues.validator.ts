import { z } from "zod";
import { amenitiesSchema, amenityChangesSchema } from "./amenities.validator";
import { coordinatesQuerySchema, coordinatesSchema, countrySchema } from "./geography.validator";
import { LIMITS } from "./limits";
import {
  closedDateRangesInputSchema,
  openingHoursInputSchema,
  openingScheduleSchema,
} from "./opening-hours.validator";
import {
  countSchema,
  createListSchema,
  createMultilineTextSchema,
  createTextSchema,
  describeIssue,
  idSchema,
  searchQuerySchema,
  timestampSchema,
} from "./primitives.validator";

export const venueRatingAveragesSchema = z.object({
  wine: z.number(),
  service: z.number(),
  ambience: z.number(),
  value: z.number(),
});
export type VenueRatingAverages = z.output<typeof venueRatingAveragesSchema>;

export const venueSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  address: z.string(),
  ...coordinatesSchema.shape,
  ...openingScheduleSchema.shape,
  /** The first scheduled events by start time. One that has just ended can still be among them. */
  nextEvents: z
    .object({ id: idSchema, title: z.string(), startsAt: timestampSchema, endsAt: timestampSchema })
    .array()
    .default([]),
  /** Relative to the backend's origin. The list size in a summary, the detail size otherwise. */
  photoUrl: z.string().nullable(),
  ratingAvg: venueRatingAveragesSchema.nullable(),
  ratingCount: countSchema,
  activeWineCount: countSchema,
  amenities: amenitiesSchema.default({}),
});
export type VenueSummary = z.output<typeof venueSummarySchema>;

export const venueListSchema = createListSchema(venueSummarySchema);

export const nearbyVenuesSchema = venueListSchema.extend({ truncated: z.boolean() });
export type NearbyVenues = z.output<typeof nearbyVenuesSchema>;

export const venueSearchQuerySchema = coordinatesQuerySchema
  .partial()
  .extend({ q: searchQuerySchema });
export type VenueSearchQuery = z.output<typeof venueSearchQuerySchema>;

/** The server converts the text to E.164 with the venue's country; a failure is a field error on `phone`. */
const phoneInputSchema = createTextSchema(LIMITS.phoneLength)
  .nullable()
  .transform((phone) => phone || null);

const URL_SCHEME_PATTERN = /^[a-z][a-z\d+-]*:(?!\d)/i;
const httpUrlSchema = z.url({ protocol: /^https?$/, hostname: /^([a-z\d_-]+\.)+[a-z][a-z\d-]+$/i });

function isWebsiteUrl(url: string): boolean {
  // An "@" in the authority is an e-mail address typed into the wrong field, or embedded credentials.
  return /^https?:\/\/[^\s/@]+([/?#]\S*)?$/i.test(url) && httpUrlSchema.safeParse(url).success;
}

/** Adds `https://` to an address typed without a scheme. */
const websiteInputSchema = createTextSchema(LIMITS.websiteLength)
  .overwrite((text) =>
    text === "" || URL_SCHEME_PATTERN.test(text)
      ? text.replace(URL_SCHEME_PATTERN, (scheme) => scheme.toLowerCase())
      : `https://${text}`,
  )
  .refine(
    (url) => url === "" || isWebsiteUrl(url),
    describeIssue("invalid_website", "must be an http or https URL"),
  )
  .nullable()
  .transform((url) => url || null);

export const newVenueSchema = z.object({
  name: createTextSchema(LIMITS.nameLength).min(1),
  address: createTextSchema(LIMITS.addressLength).min(1),
  ...coordinatesSchema.shape,
  country: countrySchema,
  phone: phoneInputSchema.optional(),
  website: websiteInputSchema.optional(),
});
export type NewVenue = z.output<typeof newVenueSchema>;

const venueChangesSchema = newVenueSchema
  .extend({
    description: createMultilineTextSchema(LIMITS.descriptionLength),
    hours: openingHoursInputSchema,
    closedDateRanges: closedDateRangesInputSchema,
    amenities: amenityChangesSchema,
  })
  .partial();
export type VenueChanges = z.output<typeof venueChangesSchema>;

const { hours, closedDateRanges } = openingScheduleSchema.shape;

/** A list sent with the `previous` value that it was edited from is merged, not replaced. */
export const updateVenueSchema = venueChangesSchema.extend({
  previousHours: hours.max(LIMITS.openingIntervalCount).optional(),
  previousClosedDateRanges: closedDateRanges.max(LIMITS.closedDateRangeCount).optional(),
});
export type UpdateVenueRequest = z.input<typeof updateVenueSchema>;
export type UpdateVenueInput = z.output<typeof updateVenueSchema>;
