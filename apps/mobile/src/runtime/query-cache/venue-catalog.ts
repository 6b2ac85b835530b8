import { calculateDistanceKm } from "@decivino/common";
import {
  venueSummarySchema,
  type List,
  type NearbyVenues,
  type RadiusQuery,
  type VenueSummary,
} from "@decivino/validators";
import {
  partialMatchKey,
  replaceEqualDeep,
  type QueryClient,
  type QueryKey,
} from "@tanstack/react-query";
import type { Unsubscribe } from "@/device/device-services";
import { syncEventCatalog } from "./event-catalog";
import { PERSISTED_QUERIES } from "./persisted-queries";

// The catalog holds the latest summary of each public venue that the backend has returned, newest
// first. It is persisted instead of the searches, whose keys would form a location history.

/** About 1,500 typical venues, which leaves room in one storage row for the next searches. */
const RETAINED_CATALOG_BYTES = 1_500_000;

const { venueCatalog, venue, wine, event, favourites, subscriptions } = PERSISTED_QUERIES;

function getVenues(queryClient: QueryClient, queryKey: QueryKey): VenueSummary[] {
  return queryClient.getQueryData<List<VenueSummary>>(queryKey)?.items ?? [];
}

function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** Keeps the favourites, then the newest other venues, up to `RETAINED_CATALOG_BYTES`. */
export function evictCatalogVenues(queryClient: QueryClient): void {
  const venues = getVenues(queryClient, venueCatalog.keyPrefix);
  const favouriteIds = new Set(getVenues(queryClient, favourites.keyPrefix).map(({ id }) => id));
  const venuesByPriority = [...venues].sort(
    (left, right) => Number(favouriteIds.has(right.id)) - Number(favouriteIds.has(left.id)),
  );
  const retainedVenues = new Set<VenueSummary>();
  let byteCount = 0;
  for (const item of venuesByPriority) {
    byteCount += countJsonBytes(item);
    if (byteCount > RETAINED_CATALOG_BYTES) break;
    retainedVenues.add(item);
  }
  queryClient.setQueryData(venueCatalog.keyPrefix, {
    items: venues.filter((item) => retainedVenues.has(item)),
  });
}

function updateCatalog(
  queryClient: QueryClient,
  newVenues: VenueSummary[],
  isObsolete?: (cachedVenue: VenueSummary) => boolean,
): void {
  const cachedVenues = getVenues(queryClient, venueCatalog.keyPrefix);
  const newIds = new Set(newVenues.map(({ id }) => id));
  const items = [
    // The backend's order, nearest first, would reveal the position.
    ...[...newVenues].sort((left, right) => (left.id < right.id ? -1 : 1)),
    ...cachedVenues.filter((item) => !newIds.has(item.id) && !isObsolete?.(item)),
  ];

  // Every write serializes the whole catalog.
  if (replaceEqualDeep(cachedVenues, items) === cachedVenues) return;
  queryClient.setQueryData(venueCatalog.keyPrefix, { items });
}

export function upsertCatalogVenues(queryClient: QueryClient, venues: VenueSummary[]): void {
  const cachedVenuesById = new Map(
    getVenues(queryClient, venueCatalog.keyPrefix).map((item) => [item.id, item]),
  );
  // Parsing drops the fields of wider records, such as a venue's wines.
  const summariesById = new Map(venues.map((item) => [item.id, venueSummarySchema.parse(item)]));
  const changedVenues = [...summariesById.values()].filter((summary) => {
    const cachedVenue = cachedVenuesById.get(summary.id);
    return replaceEqualDeep(cachedVenue, summary) !== cachedVenue;
  });
  updateCatalog(queryClient, changedVenues);
}

/** Replaces the venues of the area that `result` lists completely, and returns that area's radius. */
export function replaceCatalogArea(
  queryClient: QueryClient,
  query: RadiusQuery,
  result: NearbyVenues,
): number {
  const farthestVenue = result.items.at(-1);
  const coveredRadiusKm =
    result.truncated && farthestVenue ? calculateDistanceKm(query, farthestVenue) : query.radiusKm;
  updateCatalog(
    queryClient,
    result.items,
    (cachedVenue) => calculateDistanceKm(query, cachedVenue) < coveredRadiusKm,
  );
  return coveredRadiusKm;
}

/** The URLs of one photo's sizes differ only in their last segment. */
function removePhotoSize(photoUrl: string | null): string | undefined {
  return photoUrl?.slice(0, photoUrl.lastIndexOf("/"));
}

function extractVenues(
  queryClient: QueryClient,
  queryKey: QueryKey,
  data: unknown,
): VenueSummary[] {
  const matchesKey = ({ keyPrefix }: { keyPrefix: QueryKey }): boolean =>
    partialMatchKey(queryKey, keyPrefix);
  if ([favourites, subscriptions].some(matchesKey)) return (data as List<VenueSummary>).items;
  if ([wine, event].some(matchesKey)) return [(data as { venue: VenueSummary }).venue];
  if (!matchesKey(venue)) return [];

  // The detail names the large photo, so a known thumbnail of that photo is kept.
  const detail = data as VenueSummary;
  const cachedVenue = getVenues(queryClient, venueCatalog.keyPrefix).find(
    ({ id }) => id === detail.id,
  );
  const hasSamePhoto =
    cachedVenue && removePhotoSize(cachedVenue.photoUrl) === removePhotoSize(detail.photoUrl);
  return [hasSamePhoto ? { ...detail, photoUrl: cachedVenue.photoUrl } : detail];
}

/** Applies the venues and events that other persisted queries receive from the backend. */
export function startVenueCatalogSync(queryClient: QueryClient): Unsubscribe {
  return queryClient.getQueryCache().subscribe((cacheEvent) => {
    if (cacheEvent.type !== "updated") return;
    const { action } = cacheEvent;
    const queryKey = cacheEvent.query.queryKey as QueryKey;

    // A manual update can be a restored row, which may be older than the catalog.
    if (action.type === "success" && !action.manual) {
      const venues = extractVenues(queryClient, queryKey, action.data);
      if (venues.length > 0) upsertCatalogVenues(queryClient, venues);
      syncEventCatalog(queryClient, queryKey, action.data);
    }
  });
}
