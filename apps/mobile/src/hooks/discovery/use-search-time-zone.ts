import { filterByRadius } from "@decivino/common";
import { LIMITS } from "@decivino/validators";
import { useVenueCatalog } from "@/hooks/venues/use-venue-catalog";
import { useSearchCenter } from "@/stores/search-store";

/** Returns the time zone of the venue nearest to the search centre, or without one, the device's. */
export function useSearchTimeZone(): string {
  const center = useSearchCenter();
  const venueTimeZone = useVenueCatalog(
    (catalog) => center && filterByRadius(catalog, center, LIMITS.radiusKm)[0]?.item.timeZone,
  );
  return venueTimeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
