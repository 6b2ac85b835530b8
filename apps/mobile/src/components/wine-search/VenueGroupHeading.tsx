import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider, Text, TouchableRipple } from "react-native-paper";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { useColors } from "@/hooks/use-colors";
import { useDetailNavigation } from "@/hooks/use-detail-navigation";
import { useHasLargeText } from "@/hooks/use-has-large-text";
import { SPACING } from "@/lib/theme";
import type { WineResult } from "@/lib/wine-search/wine-results";

type VenueGroupHeadingProps = { result: WineResult; children: ReactNode };

export function VenueGroupHeading({
  result: { venue, wines, matchCount },
  children,
}: VenueGroupHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { openVenue } = useDetailNavigation();
  const { primary } = useColors();
  const hasLargeText = useHasLargeText();
  const moreLabel = t("wineSearch.moreHere", { wineCount: matchCount - wines.length });

  return (
    <>
      <View testID="wine-group" style={!hasLargeText && styles.row}>
        <TouchableRipple
          role="button"
          onPress={() => openVenue(venue.id)}
          style={[styles.venue, !hasLargeText && styles.fill]}
        >
          <View>
            <Text variant="titleMedium" style={{ color: primary }}>
              {venue.name}
            </Text>
            {children}
          </View>
        </TouchableRipple>
        {matchCount > wines.length && (
          <ActionButton
            mode="text"
            label={moreLabel}
            accessibilityLabel={`${moreLabel}: ${venue.name}`}
            onPress={() => router.push(`/venue/${venue.id}/wines?filter=search`)}
          />
        )}
      </View>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  venue: { paddingLeft: SPACING.md, paddingVertical: SPACING.sm },
  fill: { flex: 1 },
});
