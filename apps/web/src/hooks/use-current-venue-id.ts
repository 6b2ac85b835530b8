import { usePathname } from "expo-router";
import { useOperatorStore } from "@/stores/operator-store";
import { useCurrentUser } from "@/stores/session-store";

/** Returns the venue in the URL, else the operated venue that was opened last. */
export function useCurrentVenueId(): string | undefined {
  const routeVenueId = /^\/operator\/([^/]+)/.exec(usePathname())?.[1];
  const venueIds = useCurrentUser()?.operatedVenueIds ?? [];
  const selectedVenueId = useOperatorStore((state) => state.selectedVenueId);
  return routeVenueId ?? venueIds.find((id) => id === selectedVenueId) ?? venueIds[0];
}
