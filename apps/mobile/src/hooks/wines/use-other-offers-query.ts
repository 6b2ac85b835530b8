import type { WineWithVenue } from "@decivino/validators";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useAppRuntime } from "@/hooks/use-app-runtime";

export const OTHER_OFFERS_KEY_PREFIX = ["wineOffers"];

export function useOtherOffersQuery(wineId: string): UseQueryResult<WineWithVenue[]> {
  const { backendClient } = useAppRuntime();
  return useQuery({
    queryKey: [...OTHER_OFFERS_KEY_PREFIX, wineId],
    queryFn: async () => (await backendClient.wines.listOtherOffers(wineId)).items,
  });
}
