import { useQueryClient, type QueryKey } from "@tanstack/react-query";
import { useFocusEffect, usePathname, useSegments } from "expo-router";
import { useCallback, useEffect } from "react";
import { useIsOffline } from "@/stores/connectivity-store";
import { useTopSheetId } from "@/stores/sheet-store";

// A screen stays mounted under other screens and tabs, so returning to it would refetch nothing.

/** Refetches stale queries on a change of tab, and invalidated ones when a screen or a sheet is left. */
export function useNavigationRefetch(): void {
  const queryClient = useQueryClient();
  const tabGroup = useSegments().at(1);
  const pathname = usePathname();
  const hasOpenSheet = useTopSheetId() !== undefined;
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!isOffline) queryClient.getQueryCache().onFocus();
  }, [queryClient, tabGroup, isOffline]);

  useEffect(() => {
    if (hasOpenSheet || isOffline) return;
    void queryClient.refetchQueries(
      { type: "active", predicate: ({ state }) => state.isInvalidated && state.data !== undefined },
      { cancelRefetch: false },
    );
  }, [queryClient, pathname, hasOpenSheet, isOffline]);
}

/** Refetches the constant `queryKey` each time the screen appears, however fresh its data is. */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
    }, [queryClient, queryKey]),
  );
}
