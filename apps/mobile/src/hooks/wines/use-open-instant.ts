import { useSearchTimeZone } from "@/hooks/discovery/use-search-time-zone";
import { useCurrentMinute } from "@/hooks/use-current-minute";
import { getPlannedInstant } from "@/lib/discovery/open-filter";
import { useOpenFilter } from "@/stores/search-store";

/** Returns the instant at which a venue must be open, or `undefined` when any venue will do. */
export function useOpenInstant(): Date | undefined {
  const openFilter = useOpenFilter();
  const plannedInstant = getPlannedInstant(openFilter, useSearchTimeZone());
  const currentMinute = useCurrentMinute();
  return openFilter === "now" ? currentMinute : plannedInstant;
}
