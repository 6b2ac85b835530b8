import type { List, VenueSummary } from "@decivino/validators";
import { skipToken, useQuery } from "@tanstack/react-query";
import { PERSISTED_QUERIES } from "@/runtime/query-cache/persisted-queries";

/** Selects from every cached venue. The result keeps its identity until its content changes. */
export function useVenueCatalog<Selection>(
  selectVenues: (venues: VenueSummary[]) => Selection,
): Selection | undefined {
  return useQuery<List<VenueSummary>, Error, Selection>({
    queryKey: PERSISTED_QUERIES.venueCatalog.keyPrefix,
    queryFn: skipToken,
    select: ({ items }) => selectVenues(items),
  }).data;
}
