import {
  DEFAULT_RADIUS_KM,
  placeSchema,
  type Coordinates,
  type Place,
  type WineFilter,
} from "@decivino/validators";
import { z } from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import type { OpenFilter } from "@/lib/discovery/open-filter";
import {
  createPlaceCenter,
  findCoveringRadius,
  RADIUS_OPTIONS_KM,
  roundCoordinates,
  searchCenterSchema,
  type RadiusKm,
  type SearchCenter,
} from "@/lib/discovery/search-area";
import {
  FEATURE_FILTERS,
  type FeatureFilter,
  type VenueFilter,
} from "@/lib/discovery/venue-filters";
import { createPersistOptions } from "./persisted-store";

const MAX_RECENT_COUNT = 5;

const storedSearchSchema = z.object({
  /** `null` until the first location attempt ends. */
  center: searchCenterSchema.nullable(),
  radiusKm: z.literal(RADIUS_OPTIONS_KM),
  viewMode: z.enum(["map", "list"]),
  featureFilters: z.array(z.enum(FEATURE_FILTERS)).default([]),
  recentPlaces: z.array(placeSchema),
  recentVenueIds: z.array(z.string()),
});
type StoredSearch = z.output<typeof storedSearchSchema>;

type SearchState = StoredSearch & {
  /** Increases whenever the centre is set, also to the same coordinates. */
  centerRevision: number;
  userPosition: Coordinates | null;
  /** The latest attempt to locate the user has failed or timed out. */
  isPositionOutdated: boolean;
  /** The widest radius used earlier around `center`; its results cover every narrower one. */
  widestRadiusKm: number;
  openFilter: OpenFilter | null;
  wineSearchText: string;
  wineFilter: Omit<WineFilter, "q">;
};

export const useSearchStore = create<SearchState>()(
  persist(
    (): SearchState => ({
      center: null,
      radiusKm: DEFAULT_RADIUS_KM,
      viewMode: "map",
      featureFilters: [],
      recentPlaces: [],
      recentVenueIds: [],
      centerRevision: 0,
      userPosition: null,
      isPositionOutdated: false,
      widestRadiusKm: 0,
      openFilter: null,
      wineSearchText: "",
      wineFilter: {},
    }),
    {
      ...createPersistOptions<SearchState, StoredSearch>("search", storedSearchSchema),
      // The rounded centre is the only stored trace of the user's position.
      partialize: ({
        center,
        radiusKm,
        viewMode,
        featureFilters,
        recentPlaces,
        recentVenueIds,
      }) => ({
        center:
          center?.kind === "place" ? center : center && { ...center, ...roundCoordinates(center) },
        radiusKm,
        viewMode,
        featureFilters,
        recentPlaces,
        recentVenueIds,
      }),
    },
  ),
);

export function useUserPosition(): Coordinates | null {
  return useSearchStore((state) => state.userPosition);
}

export function useSearchCenter(): SearchCenter | null {
  return useSearchStore((state) => state.center);
}

/** As the `key` of a list of results, it returns the list to its top for each new centre. */
export function useCenterRevision(): number {
  return useSearchStore((state) => state.centerRevision);
}

export function useSearchRadius(): RadiusKm {
  return useSearchStore((state) => state.radiusKm);
}

export function useOpenFilter(): OpenFilter | null {
  return useSearchStore((state) => state.openFilter);
}

export function setUserPosition(userPosition: Coordinates | null): void {
  useSearchStore.setState({ userPosition, isPositionOutdated: false });
}

export function markPositionOutdated(): void {
  useSearchStore.setState({ isPositionOutdated: true });
}

export function setSearchCenter(center: SearchCenter): void {
  useSearchStore.setState(({ centerRevision }) => ({
    center,
    centerRevision: centerRevision + 1,
    widestRadiusKm: 0,
  }));
}

/** Keeps `centerRevision`, and so the mounted lists and their scroll offsets. */
export function refineSearchCenter(center: SearchCenter): void {
  useSearchStore.setState({ center });
}

export function setSearchRadius(radiusKm: RadiusKm): void {
  useSearchStore.setState((state) => ({
    radiusKm,
    widestRadiusKm: Math.max(state.widestRadiusKm, state.radiusKm),
  }));
}

export function setOpenFilter(openFilter: OpenFilter | null): void {
  useSearchStore.setState({ openFilter });
}

export function addFeatureFilter(filter: FeatureFilter): void {
  useSearchStore.setState(({ featureFilters }) => ({
    featureFilters: [...new Set([...featureFilters, filter])],
  }));
}

export function removeVenueFilters(filters: VenueFilter[]): void {
  useSearchStore.setState(({ featureFilters, openFilter }) => ({
    featureFilters: featureFilters.filter((filter) => !filters.includes(filter)),
    openFilter: openFilter && filters.includes(openFilter) ? null : openFilter,
  }));
}

export function setViewMode(viewMode: StoredSearch["viewMode"]): void {
  useSearchStore.setState({ viewMode });
}

export function selectPlace(place: Place): void {
  if (place.radiusKm !== undefined) setSearchRadius(findCoveringRadius(place.radiusKm));
  setSearchCenter(createPlaceCenter(place));
  useSearchStore.setState(({ recentPlaces }) => ({
    recentPlaces: [
      place,
      ...recentPlaces.filter(({ lat, lng }) => lat !== place.lat || lng !== place.lng),
    ].slice(0, MAX_RECENT_COUNT),
  }));
}

export function addRecentVenue(venueId: string): void {
  useSearchStore.setState(({ recentVenueIds }) => ({
    recentVenueIds: [...new Set([venueId, ...recentVenueIds])].slice(0, MAX_RECENT_COUNT),
  }));
}

export function setWineSearchText(wineSearchText: string): void {
  useSearchStore.setState({ wineSearchText });
}

export function setWineFilter(wineFilter: SearchState["wineFilter"]): void {
  useSearchStore.setState({ wineFilter });
}

export function clearRecentSearches(): void {
  useSearchStore.setState({ recentPlaces: [], recentVenueIds: [] });
}
