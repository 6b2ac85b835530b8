import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { OperatorConsole } from "@/components/operator/console/OperatorConsole";

export default function VenueConsoleScreen(): ReactElement {
  const { venueId } = useLocalSearchParams<{ venueId: string }>();
  return <OperatorConsole key={venueId} initialVenueId={venueId} />;
}
