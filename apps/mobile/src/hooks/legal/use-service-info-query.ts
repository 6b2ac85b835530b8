import type { ServiceInfo } from "@decivino/validators";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { PERSISTED_QUERIES } from "@/runtime/query-cache/persisted-queries";

export function useServiceInfoQuery(): UseQueryResult<ServiceInfo> {
  const { backendClient } = useAppRuntime();

  return useQuery({
    queryKey: PERSISTED_QUERIES.serviceInfo.keyPrefix,
    queryFn: () => backendClient.service.getInfo(),
  });
}
