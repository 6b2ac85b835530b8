import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { LocatingSkeleton } from "@/components/discovery/LocatingSkeleton";
import { PlaceSearch, SEARCH_BAR_HEIGHT } from "@/components/discovery/PlaceSearch";
import { VenueResults } from "@/components/discovery/VenueResults";
import { useSearchCenter } from "@/stores/search-store";

export default function VenuesScreen(): ReactElement {
  const center = useSearchCenter();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const paddingTop = useSafeAreaInsets().top + SEARCH_BAR_HEIGHT;

  return (
    <View style={styles.fill}>
      <PlaceSearch isOpen={isSearchOpen} onOpenChange={setIsSearchOpen} />
      {/* A view that is flattened while visible would reparent, and so detach, the native map. */}
      <View collapsable={false} aria-hidden={isSearchOpen} style={[styles.fill, { paddingTop }]}>
        {center ? <VenueResults center={center} /> : <LocatingSkeleton />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
