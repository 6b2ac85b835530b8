import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { OperatorConsole } from "@/components/operator/console/OperatorConsole";
import { useOperatorStore } from "@/stores/operator-store";
import { useCurrentUser } from "@/stores/session-store";

export default function OperatorConsoleScreen(): ReactElement {
  const venueIds = useCurrentUser()?.operatedVenueIds ?? [];
  const selectedVenueId = useOperatorStore((state) => state.selectedVenueId);
  const venueId = venueIds.find((id) => id === selectedVenueId) ?? venueIds[0];

  return venueId ? <OperatorConsole initialVenueId={venueId} /> : <Redirect href="/profile" />;
}
