import { useQueryClient } from "@tanstack/react-query";
import { usePullToRefresh } from "./use-pull-to-refresh";

/** Returns pull-to-refresh props that refetch a venue or a wine together with its ratings. */
export function useRecordRefresh(recordId: string): ReturnType<typeof usePullToRefresh> {
  const queryClient = useQueryClient();
  return usePullToRefresh(() =>
    queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey.includes(recordId) }),
  );
}
