import type { Place } from "@decivino/validators";
import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { roundCoordinates } from "@/lib/discovery/search-area";
import { useLanguage } from "@/stores/preferences-store";
import { useSearchCenter } from "@/stores/search-store";

type PlaceQueryOptions = { queryKey: QueryKey; queryFn: () => Promise<Place[]> };

/** Among namesakes, the queries prefer the place nearest to the search centre. */
export function usePlaceQueryFactory(): (text: string) => PlaceQueryOptions {
  const { backendClient } = useAppRuntime();
  const language = useLanguage();
  const center = useSearchCenter();

  return (text) => {
    const query = { q: text.trim(), language, ...(center && roundCoordinates(center)) };
    return { queryKey: ["places", query], queryFn: () => backendClient.places.searchPlaces(query) };
  };
}

/** The caller debounces `text`. Blank text makes no request and has no data. */
export function usePlaceSearchQuery(text: string): UseQueryResult<Place[]> {
  const createQueryOptions = usePlaceQueryFactory();
  const hasText = text.trim() !== "";

  return useQuery({
    ...createQueryOptions(text),
    enabled: hasText,
    placeholderData: hasText ? keepPreviousData : undefined,
  });
}
