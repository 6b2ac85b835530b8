import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LocatingSkeleton } from "@/components/discovery/LocatingSkeleton";
import { PlaceSearch } from "@/components/discovery/PlaceSearch";
import { Screen } from "@/components/kit/layout/Screen";
import { CenterButton } from "@/components/wine-search/CenterButton";
import { WineSearch } from "@/components/wine-search/WineSearch";
import { useSearchCenter } from "@/stores/search-store";

export default function WineSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const center = useSearchCenter();
  const [isPlaceSearchOpen, setIsPlaceSearchOpen] = useState(false);

  return (
    <View style={styles.fill}>
      <View aria-hidden={isPlaceSearchOpen} style={styles.fill}>
        <Screen
          isTabRoot
          title={t("common.tabs.wines")}
          actions={
            center && <CenterButton center={center} onPress={() => setIsPlaceSearchOpen(true)} />
          }
        >
          {center ? <WineSearch center={center} /> : <LocatingSkeleton />}
        </Screen>
      </View>
      {isPlaceSearchOpen && <PlaceSearch isOpen onOpenChange={setIsPlaceSearchOpen} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
