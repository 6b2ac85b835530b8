import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { useMyLocation } from "@/hooks/discovery/use-my-location";
import { useVenueCatalog } from "@/hooks/venues/use-venue-catalog";
import { SPACING } from "@/lib/theme";
import { clearRecentSearches, useSearchStore } from "@/stores/search-store";
import { SuggestionGroup } from "./SuggestionGroup";
import { SuggestionRow } from "./SuggestionRow";

type RecentSearchesProps = { onSelect: () => void };

/** The suggestions before anything is typed. */
export function RecentSearches({ onSelect }: RecentSearchesProps): ReactElement {
  const { t } = useTranslation();
  const { requestLocation } = useMyLocation();
  const places = useSearchStore((state) => state.recentPlaces);
  const venueIds = useSearchStore((state) => state.recentVenueIds);
  const venues =
    useVenueCatalog((catalog) =>
      venueIds.flatMap((venueId) => catalog.find(({ id }) => id === venueId) ?? []),
    ) ?? [];

  return (
    <>
      <SuggestionRow
        thumbnail="crosshairs-gps"
        title={t("discovery.search.useMyLocation")}
        onPress={() => {
          requestLocation();
          onSelect();
        }}
      />
      <SuggestionGroup
        title={t("discovery.search.recent")}
        places={places}
        placeIcon="history"
        venues={venues}
        onSelect={onSelect}
      />
      {places.length + venues.length > 0 ? (
        <ActionButton
          mode="text"
          label={t("discovery.search.clearRecent")}
          onPress={clearRecentSearches}
          style={styles.clearButton}
        />
      ) : (
        <SecondaryText style={styles.hint}>{t("discovery.search.hint")}</SecondaryText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  clearButton: { alignSelf: "flex-start", marginHorizontal: SPACING.xs },
  hint: { padding: SPACING.lg },
});
