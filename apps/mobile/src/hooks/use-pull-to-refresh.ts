import { useState } from "react";

type PullToRefreshProps = { refreshing: boolean; onRefresh: () => void };

/** Returns list props that show the spinner for the user's own pull, not for background refetches. */
export function usePullToRefresh(refetch: () => Promise<unknown>): PullToRefreshProps {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void refetch().finally(() => setRefreshing(false));
    },
  };
}
