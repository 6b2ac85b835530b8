import type { VenueSummary } from "@decivino/validators";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { VenuePhoto } from "@/components/venue/VenuePhoto";
import { useDistanceLabel } from "@/hooks/discovery/use-distance-label";
import { SuggestionRow } from "./SuggestionRow";

type CompactVenueRowProps = {
  venue: VenueSummary;
  distanceKm?: number;
  onOpen?: (venueId: string) => void;
};

export function CompactVenueRow({ venue, distanceKm, onOpen }: CompactVenueRowProps): ReactElement {
  const formatDistanceLabel = useDistanceLabel();

  return (
    <SuggestionRow
      thumbnail={<VenuePhoto venue={venue} style={StyleSheet.absoluteFill} />}
      title={venue.name}
      titleVariant="titleMedium"
      description={venue.address}
      note={distanceKm === undefined ? undefined : formatDistanceLabel(distanceKm)}
      onPress={() => {
        onOpen?.(venue.id);
        router.push(`/venue/${venue.id}`);
      }}
    />
  );
}
