import type { WithDistance } from "@decivino/common";
import { AMENITIES, type VenueSummary } from "@decivino/validators";
import { getOpenState, type OpenFilter } from "./open-filter";

export const FEATURE_FILTERS = ["wineList", ...AMENITIES] as const;
export type FeatureFilter = (typeof FEATURE_FILTERS)[number];

export type VenueFilter = FeatureFilter | OpenFilter;

export type FilteredVenues = {
  venues: WithDistance<VenueSummary>[];
  /** When the filters hide every venue: those that do so alone, or else those that do so together. */
  blockingFilters: VenueFilter[];
};

/** Unknown hours and an unknown amenity do not match. */
function matchesFilter(venue: VenueSummary, filter: VenueFilter, now: Date): boolean {
  if (filter === "now" || typeof filter === "object")
    return getOpenState(venue, filter, now) === "open";
  return filter === "wineList" ? venue.activeWineCount > 0 : venue.amenities[filter] === true;
}

export function applyVenueFilters(
  allVenues: WithDistance<VenueSummary>[],
  filters: VenueFilter[],
  now: Date,
): FilteredVenues {
  if (filters.length === 0) return { venues: allVenues, blockingFilters: [] };
  const venues = allVenues.filter(({ item }) =>
    filters.every((filter) => matchesFilter(item, filter, now)),
  );
  if (venues.length > 0) return { venues, blockingFilters: [] };

  const countMatches = (filter: VenueFilter): number =>
    allVenues.filter(({ item }) => matchesFilter(item, filter, now)).length;
  const effectiveFilters = filters.filter((filter) => countMatches(filter) < allVenues.length);
  const unmatchedFilters = effectiveFilters.filter((filter) => countMatches(filter) === 0);
  return {
    venues,
    blockingFilters: unmatchedFilters.length > 0 ? unmatchedFilters : effectiveFilters,
  };
}
