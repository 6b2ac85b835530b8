import type { VenueAudience } from "@decivino/validators";
import { useQuery } from "@tanstack/react-query";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { OPERATOR_KEY_PREFIX } from "./use-operator-venue";

export function useVenueAudience(venueId: string): VenueAudience | undefined {
  const { operator } = useAppRuntime().backendClient;
  return useQuery({
    queryKey: [...OPERATOR_KEY_PREFIX, "audience", venueId],
    queryFn: () => operator.getAudience(venueId),
  }).data;
}
