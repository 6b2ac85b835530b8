import { z } from "zod";
import { venueEventSchema } from "./events.validator";
import { createListSchema, timestampSchema } from "./primitives.validator";
import { venueSummarySchema } from "./venues.validator";
import { wineSchema } from "./wines.validator";

export const venueDetailSchema = venueSummarySchema.extend({
  country: z.string(),
  description: z.string(),
  /** E.164. */
  phone: z.string().nullable(),
  /** `phone` in the international notation, grouped for reading. */
  formattedPhone: z.string().nullable(),
  website: z.string().nullable(),
  wineListConfirmedAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
  wines: z.array(wineSchema),
  /** Ordered by `startsAt`. */
  events: z.array(venueEventSchema),
});
export type VenueDetail = z.output<typeof venueDetailSchema>;

const subscribedVenueSchema = venueSummarySchema.extend({ events: z.array(venueEventSchema) });
export type SubscribedVenue = z.output<typeof subscribedVenueSchema>;
export const subscriptionListSchema = createListSchema(subscribedVenueSchema);
