import { z } from "zod";
import { LIMITS } from "./limits";
import {
  createMultilineTextSchema,
  createOptionalSchema,
  createTextSchema,
  describeIssue,
  idSchema,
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
