import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Screen } from "@/components/kit/layout/Screen";
import type { SearchCenter } from "@/lib/discovery/search-area";
import { useSearchCenter } from "@/stores/search-store";
import { CenterButton } from "./CenterButton";
import { LocatingSkeleton } from "./LocatingSkeleton";
import { LocationNote } from "./LocationNote";
import { PlaceSearch } from "./PlaceSearch";

type SearchAreaScreenProps = { title: string; children: (center: SearchCenter) => ReactNode };

/** A tab's first screen, for results around the search centre, with a button that changes it. */
export function SearchAreaScreen({ title, children }: SearchAreaScreenProps): ReactElement {
  const center = useSearchCenter();
  const [isPlaceSearchOpen, setIsPlaceSearchOpen] = useState(false);

  return (
    <View style={styles.fill}>
      <View collapsable={false} aria-hidden={isPlaceSearchOpen} style={styles.fill}>
        <Screen
          isTabRoot
          title={title}
          actions={
            center && <CenterButton center={center} onPress={() => setIsPlaceSearchOpen(true)} />
          }
        >
          <LocationNote />
          {center ? children(center) : <LocatingSkeleton />}
        </Screen>
      </View>
      {isPlaceSearchOpen && <PlaceSearch isOpen onOpenChange={setIsPlaceSearchOpen} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
