import { z } from "zod";
import { radiusQuerySchema } from "./geography.validator";
import { LIMITS } from "./limits";
import {
  createMultilineTextSchema,
  createOptionalSchema,
  createPageSchema,
  createTextSchema,
  describeIssue,
  idSchema,
  pageQuerySchema,
  timestampInputSchema,
  timestampSchema,
} from "./primitives.validator";
import { venueSummarySchema } from "./venues.validator";

export const venueEventSchema = z.object({
  id: idSchema,
  venueId: idSchema,
  title: z.string(),
  description: z.string(),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  status: z.enum(["scheduled", "cancelled"]),
});
export type VenueEvent = z.output<typeof venueEventSchema>;
export const eventPageSchema = createPageSchema(venueEventSchema);

export const nearbyEventQuerySchema = radiusQuerySchema.extend(pageQuerySchema.shape);
export type NearbyEventQuery = z.output<typeof nearbyEventQuerySchema>;

const nearbyEventSchema = venueEventSchema.extend({ venue: venueSummarySchema });
export type NearbyEvent = z.output<typeof nearbyEventSchema>;
export const nearbyEventPageSchema = createPageSchema(nearbyEventSchema);

export const eventWithVenueSchema = venueEventSchema.extend({
  venue: venueSummarySchema.extend({ phone: z.string().nullable() }),
});
export type EventWithVenue = z.output<typeof eventWithVenueSchema>;

const eventFieldsSchema = z.object({
  title: createTextSchema(LIMITS.nameLength).min(1),
  description: createMultilineTextSchema(LIMITS.descriptionLength),
  startsAt: timestampInputSchema,
  endsAt: timestampInputSchema,
});

export const createEventSchema = eventFieldsSchema
  .extend({
    id: createOptionalSchema(idSchema),
    description: eventFieldsSchema.shape.description.default(""),
    /** Creates this many events, one a week, at the same time in the venue's time zone. */
    weekCount: z.int().min(1).max(LIMITS.eventWeekCount).optional(),
  })
  .refine(({ startsAt, endsAt }) => Date.parse(endsAt) > Date.parse(startsAt), {
    path: ["endsAt"],
    ...describeIssue("end_before_start", "endsAt must be later than startsAt"),
  });
export type CreateEventRequest = z.input<typeof createEventSchema>;
export type CreateEventInput = z.output<typeof createEventSchema>;

/** The server checks the order of the times after merging these fields into the stored event. */
export const updateEventSchema = eventFieldsSchema.partial();
export type UpdateEventInput = z.output<typeof updateEventSchema>;
