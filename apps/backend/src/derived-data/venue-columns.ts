import { buildVenueSearchText, normalizeSearchText } from "@decivino/common";
import { venueDetailSchema, venueSummarySchema } from "@decivino/validators";
import type { VenueRecord } from "../models/records";
import { toVenueProfile, toVenueSummary } from "../models/venue.model";
import { truncateIndexedText } from "./indexed-text";
import { serializeAsciiJson, serializeProperties } from "./serialized-json";
import { DERIVED_DATA_VERSION } from "./version";

export type DerivedVenueColumns = {
  derivedDataVersion: number;
  searchName: string;
  searchText: string;
  profileProperties: string;
};

export const DERIVED_VENUE_COLUMNS: (keyof DerivedVenueColumns)[] = [
  "derivedDataVersion",
  "searchName",
  "searchText",
  "profileProperties",
];

const venueProfileSchema = venueDetailSchema.omit({ wines: true, events: true });

export function toSearchName(name: string): string {
  return truncateIndexedText(normalizeSearchText(name));
}

export function deriveVenueColumns(venue: VenueRecord): DerivedVenueColumns {
  return {
    derivedDataVersion: DERIVED_DATA_VERSION,
    searchName: toSearchName(venue.name),
    searchText: buildVenueSearchText(venue),
    profileProperties: serializeProperties(venueProfileSchema.parse(toVenueProfile(venue))),
  };
}

export function deriveSummaryJson(venue: VenueRecord): string {
  return serializeAsciiJson(venueSummarySchema.parse(toVenueSummary(venue)));
}
