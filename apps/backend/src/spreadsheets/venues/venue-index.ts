import { calculateDistanceKm, normalizeSearchText } from "@decivino/common";
import type { Coordinates } from "@decivino/validators";

export const MATCH_RADIUS_METERS = 100;
/** 111 m of latitude, so that each match is in the same band or an adjacent one. */
const BAND_DEGREES = 0.001;

type NamedPosition = Coordinates & { name: string };

function createBandKey({ name, lat }: NamedPosition, bandOffset: number): string {
  return `${Math.floor(lat / BAND_DEGREES) + bandOffset} ${normalizeSearchText(name)}`;
}

/** Finds the venues of the same name within `MATCH_RADIUS_METERS` without scanning a whole chain. */
export class VenueIndex<Venue extends NamedPosition> {
  private readonly venuesByBand = new Map<string, Venue[]>();

  addVenue(venue: Venue): void {
    const key = createBandKey(venue, 0);
    const band = this.venuesByBand.get(key) ?? [];
    band.push(venue);
    this.venuesByBand.set(key, band);
  }

  findMatches(position: NamedPosition): Venue[] {
    return [-1, 0, 1]
      .flatMap((bandOffset) => this.venuesByBand.get(createBandKey(position, bandOffset)) ?? [])
      .filter((venue) => calculateDistanceKm(venue, position) * 1000 <= MATCH_RADIUS_METERS);
  }
}
