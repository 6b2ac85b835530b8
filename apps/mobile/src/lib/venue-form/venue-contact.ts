import { calculateDistanceKm } from "@decivino/common";
import { newVenueSchema, type NewVenue, type SubmittedVenue } from "@decivino/validators";
import { z } from "zod";
import { createFormIssue } from "@/lib/form/form-issues";
import { containsLink, formatCoordinates, parseCoordinates } from "./coordinates-text";

/** A pin farther from the selected place may be in another country, or have its axes swapped. */
const MAX_PIN_DISTANCE_KM = 50;

const selectedPlaceSchema = newVenueSchema.pick({ lat: true, lng: true, country: true });
export type SelectedPlace = z.output<typeof selectedPlaceSchema>;

/** The selected place gives the venue its country; the coordinates text gives its position. */
export const venueContactSchema = newVenueSchema
  .pick({ name: true, address: true, phone: true, website: true })
  .extend({
    place: selectedPlaceSchema
      .nullable()
      .refine(
        (place): boolean => place !== null,
        createFormIssue("place_required", "place is required"),
      ),
    coordinates: z
      .string()
      .refine(
        (text) => !containsLink(text) || parseCoordinates(text),
        createFormIssue("link_without_coordinates", "link must contain a latitude and a longitude"),
      )
      .refine(
        parseCoordinates,
        createFormIssue(
          "invalid_coordinates",
          "coordinates must be a latitude and a longitude in decimal degrees",
        ),
      ),
  })
  .transform(({ place, coordinates, ...contact }, context): NewVenue => {
    const pin = parseCoordinates(coordinates);
    if (place && pin && calculateDistanceKm(place, pin) <= MAX_PIN_DISTANCE_KM)
      return { ...contact, ...pin, country: place.country };

    context.addIssue({
      ...createFormIssue(
        "pin_too_far",
        `coordinates must be within ${MAX_PIN_DISTANCE_KM} km of place`,
      ),
      path: ["coordinates"],
    });
    return z.NEVER;
  });
type VenueContactValues = z.input<typeof venueContactSchema>;

/** Returns blank values without a venue. */
export function createVenueContactValues(venue?: SubmittedVenue | null): VenueContactValues {
  return {
    name: venue?.name ?? "",
    address: venue?.address ?? "",
    phone: venue?.formattedPhone ?? "",
    website: venue?.website ?? "",
    place: venue ? selectedPlaceSchema.parse(venue) : null,
    coordinates: venue ? formatCoordinates(venue) : "",
  };
}
