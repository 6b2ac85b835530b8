import { z } from "zod";

/** An amenity that the operator has not stated is absent. */
export const amenitiesSchema = z
  .object({
    stepFree: z.boolean(),
    accessibleToilet: z.boolean(),
    outdoorSeating: z.boolean(),
    dogs: z.boolean(),
    food: z.boolean(),
  })
  .partial();
export type Amenities = z.output<typeof amenitiesSchema>;
export type Amenity = keyof Amenities;

export const AMENITIES = amenitiesSchema.keyof().options;

/** An absent amenity keeps its value, and `null` makes it unknown. */
export const amenityChangesSchema = z.partialRecord(z.enum(AMENITIES), z.boolean().nullable());
export type AmenityChanges = z.output<typeof amenityChangesSchema>;
