import { calculateDistanceKm } from "@decivino/common";
import type { VenueSummary } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconAction } from "@/components/kit/controls/IconAction";
import { VenueCard } from "@/components/venue/VenueCard";
import { useColors } from "@/hooks/use-colors";
import { useCachedVenueSummary } from "@/hooks/venues/use-cached-venue-summary";
import { useUserPosition } from "@/stores/search-store";
import { SwipeToRemove } from "./SwipeToRemove";

type FavouriteRowProps = {
  venue: VenueSummary;
  /** Shows a button that does the same as the swipe. */
  isEditing: boolean;
  onRemove: (venue: VenueSummary) => void;
};

export function FavouriteRow({ venue, isEditing, onRemove }: FavouriteRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const userPosition = useUserPosition();
  // The venue's stored wine list follows this summary, which can be newer than the list's.
  const latestSummary = useCachedVenueSummary(venue.id) ?? venue;

  return (
    // The key stops a recycled row from inheriting another venue's swipe offset.
    <SwipeToRemove key={venue.id} onRemove={() => onRemove(venue)}>
      {(isSwiping) => (
        <>
          <VenueCard
            venue={latestSummary}
            distanceKm={userPosition ? calculateDistanceKm(userPosition, venue) : undefined}
            disabled={isSwiping}
            accessibilityActions={[{ name: "remove", label: t("favourites.remove") }]}
            onAccessibilityAction={() => onRemove(venue)}
          />
          {isEditing && (
            <View style={styles.removeButton}>
              <IconAction
                isFloating
                icon="trash-can-outline"
                color={colors.error}
                label={t("favourites.removeVenue", { name: venue.name })}
                onPress={() => onRemove(venue)}
              />
            </View>
          )}
        </>
      )}
    </SwipeToRemove>
  );
}

// Centred on the card's thumbnail, so that editing does not reflow the text.
const styles = StyleSheet.create({ removeButton: { position: "absolute", top: 34, left: 34 } });
