import type { WineWithVenue } from "@decivino/validators";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { useSeededQuery, type SeededQuery } from "@/hooks/use-seeded-query";
import { findWineInVenues } from "@/lib/query-cache/cached-records";
import { PERSISTED_QUERIES } from "@/lib/query-cache/persisted-queries";
import { findSearchedWine } from "./use-wine-search-query";

export function useWineQuery(wineId: string): SeededQuery<WineWithVenue> {
  const { backendClient, queryClient } = useAppRuntime();
  const searchResult = findSearchedWine(queryClient, wineId);

  return useSeededQuery(
    {
      queryKey: [...PERSISTED_QUERIES.wine.keyPrefix, wineId],
      queryFn: () => backendClient.wines.getWine(wineId),
    },
    [
      ...findWineInVenues(queryClient, wineId),
      ...(searchResult ? [{ data: searchResult.wine, updatedAt: searchResult.updatedAt }] : []),
    ],
  );
}
