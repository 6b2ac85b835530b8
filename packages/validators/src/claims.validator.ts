import { z } from "zod";
import { coordinatesQuerySchema } from "./geography.validator";
import { LIMITS } from "./limits";
import {
  createListSchema,
  createMultilineTextSchema,
  createOptionalSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from "./primitives.validator";
import { venueDetailSchema } from "./venue-details.validator";
import { newVenueSchema } from "./venues.validator";

export const submittedVenueSchema = venueDetailSchema.pick({
  name: true,
  address: true,
  lat: true,
  lng: true,
  country: true,
  formattedPhone: true,
  website: true,
});
export type SubmittedVenue = z.output<typeof submittedVenueSchema>;

export const claimSchema = z.object({
  id: idSchema,
  venueId: idSchema,
  venueName: z.string(),
  venueAddress: z.string(),
  /** What the claimant entered for a new venue; `null` in a claim for an existing venue. */
  submittedVenue: submittedVenueSchema.nullable(),
  message: z.string(),
  status: z.enum(["pending", "approved", "rejected"]),
  reason: z.string().nullable(),
  createdAt: timestampSchema,
  /** When the content last changed; a decision leaves it unchanged. */
  updatedAt: timestampSchema,
});
export type Claim = z.output<typeof claimSchema>;
export const claimListSchema = createListSchema(claimSchema);

export const claimMessageSchema = createMultilineTextSchema(LIMITS.commentLength).min(1);

export const createClaimSchema = z
  .object({
    id: createOptionalSchema(idSchema),
    venueId: createOptionalSchema(idSchema),
    venue: createOptionalSchema(newVenueSchema),
    /** The caller's rejected claim for a new venue, which `venue` corrects. */
    rejectedClaimId: createOptionalSchema(idSchema),
    message: claimMessageSchema,
  })
  .refine(({ venueId, venue }) => (venueId === undefined) !== (venue === undefined), {
    path: ["venueId"],
    message: "exactly one of venueId and venue is required",
  });
export type CreateClaimInput = z.output<typeof createClaimSchema>;

/** `venue` applies only to a claim that submitted one. */
export const correctClaimSchema = z.object({
  venue: createOptionalSchema(newVenueSchema),
  message: claimMessageSchema,
});
export type CorrectClaimInput = z.output<typeof correctClaimSchema>;

export const similarVenueQuerySchema = coordinatesQuerySchema.extend({
  name: newVenueSchema.shape.name,
  address: createTextSchema(LIMITS.addressLength).default(""),
});
export type SimilarVenueQuery = z.output<typeof similarVenueQuerySchema>;
