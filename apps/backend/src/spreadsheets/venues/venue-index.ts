import { calculateDistanceKm, normalizeSearchText } from "@decivino/common";
import {
  listStreetKeys,
  SAME_VENUE_RADIUS_KM,
  TOWN_RADIUS_KM,
  type VenueLocation,
} from "../../models/venue-similarity";

/** 111 m of latitude, so that each match is in the same band or an adjacent one. */
const BAND_DEGREES = 0.001;

type IndexedVenue = Omit<VenueLocation, "id" | "status">;

function createBandKey({ lat }: IndexedVenue, bandOffset: number): string {
  return String(Math.floor(lat / BAND_DEGREES) + bandOffset);
}

function listAddressKeys({ address }: IndexedVenue, isPositionApproximate: boolean): string[] {
  return listStreetKeys(address).map((streetKey) => `${isPositionApproximate} ${streetKey}`);
}

/**
 * Finds the same venue without scanning a whole chain. It has the same name and is within 100 m or,
 * when either position is approximate, in the same house of the same town.
 */
export class VenueIndex<Venue extends IndexedVenue> {
  private readonly names = new Set<string>();
  private readonly venuesByKey = new Map<string, Venue[]>();

  addVenue(venue: Venue): void {
    const name = normalizeSearchText(venue.name);
    this.names.add(name);
    const addressKeys = listAddressKeys(venue, venue.isPositionApproximate);
    for (const key of [createBandKey(venue, 0), ...addressKeys]) {
      const venues = this.venuesByKey.get(`${name}\n${key}`) ?? [];
      venues.push(venue);
      this.venuesByKey.set(`${name}\n${key}`, venues);
    }
  }

  findMatches(query: IndexedVenue): Venue[] {
    const name = normalizeSearchText(query.name);
    if (!this.names.has(name)) return [];
    const findWithinRadius = (keys: string[], radiusKm: number): Venue[] =>
      keys
        .flatMap((key) => this.venuesByKey.get(`${name}\n${key}`) ?? [])
        .filter((venue) => calculateDistanceKm(venue, query) <= radiusKm);

    const bandKeys = [-1, 0, 1].map((bandOffset) => createBandKey(query, bandOffset));
    const exactVenues = query.isPositionApproximate
      ? findWithinRadius(listAddressKeys(query, false), TOWN_RADIUS_KM)
      : findWithinRadius(bandKeys, SAME_VENUE_RADIUS_KM).filter(
          (venue) => !venue.isPositionApproximate,
        );
    const approximateVenues = findWithinRadius(listAddressKeys(query, true), TOWN_RADIUS_KM);
    return [...new Set([...exactVenues, ...approximateVenues])];
  }
}
