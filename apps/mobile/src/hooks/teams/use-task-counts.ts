import type { TaskCounts } from "@decivino/validators";
import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { ACCOUNT_KEY_PREFIX } from "@/runtime/query-cache/persisted-queries";

/** Refetches whenever its screen gains focus. */
export function useTaskCounts(): TaskCounts | undefined {
  const { account } = useAppRuntime().backendClient;
  return useQuery({
    queryKey: [...ACCOUNT_KEY_PREFIX, "taskCounts"],
    staleTime: 0,
    subscribed: useIsFocused(),
    queryFn: account.getTaskCounts,
  }).data;
}
