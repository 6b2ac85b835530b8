import { router } from "expo-router";
import { useEffect } from "react";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { dismissOverlays } from "@/runtime/overlay-dismissal";

/** Opens the event of a tapped notification. The navigator must be mounted. */
export function usePushNavigation(): void {
  const { pushGateway, queryClient } = useAppRuntime();

  useEffect(
    () =>
      pushGateway.subscribeToTaps((eventId) => {
        // The notification reports a change, so cached copies of the event are outdated.
        void queryClient.invalidateQueries();
        dismissOverlays(() => router.push(`/event/${eventId}`, { withAnchor: true }));
      }),
    [pushGateway, queryClient],
  );
}
