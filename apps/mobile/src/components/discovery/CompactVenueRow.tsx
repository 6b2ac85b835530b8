import { formatDistance } from "@decivino/common";
import type { VenueSummary } from "@decivino/validators";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { VenuePhoto } from "@/components/venue/VenuePhoto";
import { useLanguage } from "@/stores/preferences-store";
import { SuggestionRow } from "./SuggestionRow";

type CompactVenueRowProps = {
  venue: VenueSummary;
  distanceKm?: number;
  onOpen?: (venueId: string) => void;
};

export function CompactVenueRow({ venue, distanceKm, onOpen }: CompactVenueRowProps): ReactElement {
  const language = useLanguage();

  return (
    <SuggestionRow
      thumbnail={<VenuePhoto venue={venue} style={StyleSheet.absoluteFill} />}
      title={venue.name}
      titleVariant="titleMedium"
      description={venue.address}
      trailingText={distanceKm === undefined ? undefined : formatDistance(distanceKm, language)}
      onPress={() => {
        onOpen?.(venue.id);
        router.push(`/venue/${venue.id}`);
      }}
    />
  );
}
