import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useNearbyVenues } from "@/hooks/discovery/use-nearby-venues";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import type { SearchCenter } from "@/lib/discovery/search-area";
import { SPACING } from "@/lib/theme";
import { useSearchStore } from "@/stores/search-store";
import { LocationNote } from "./LocationNote";
import { ResultNotes } from "./ResultNotes";
import { VenueFilterRow } from "./VenueFilterRow";
import { VenueList } from "./VenueList";
import { VenueMap } from "./VenueMap";

type VenueResultsProps = { center: SearchCenter };

export function VenueResults({ center }: VenueResultsProps): ReactElement {
  const { MapView } = useAppRuntime();
  const viewMode = useSearchStore((state) => state.viewMode);
  const results = useNearbyVenues(center);

  return (
    <>
      <View style={styles.filters}>
        <VenueFilterRow venueCount={results.venues.length} />
        <ResultNotes results={results} />
        <LocationNote />
      </View>
      {MapView && viewMode === "map" ? (
        <VenueMap MapView={MapView} center={center} results={results} />
      ) : (
        <VenueList center={center} results={results} canShowMap={MapView !== null} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { zIndex: 1, paddingTop: SPACING.xs, pointerEvents: "box-none" },
});
