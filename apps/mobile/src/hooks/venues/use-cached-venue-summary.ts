import type { VenueSummary } from "@decivino/validators";
import { useVenueCatalog } from "./use-venue-catalog";

/** Returns the latest summary that any response held, without a request. */
export function useCachedVenueSummary(venueId: string): VenueSummary | undefined {
  return useVenueCatalog((venues) => venues.find(({ id }) => id === venueId));
}
