import { calculateOverallRating } from "@decivino/common";
import type { VenueSummary } from "@decivino/validators";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type AccessibilityProps } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { RatingSummary } from "@/components/rating/RatingSummary";
import { useDistanceLabel } from "@/hooks/discovery/use-distance-label";
import { RADIUS, SPACING } from "@/lib/theme";
import { OpenStatusTag } from "./OpenStatusTag";
import { VenuePhoto } from "./VenuePhoto";

type VenueCardProps = Pick<AccessibilityProps, "accessibilityActions" | "onAccessibilityAction"> & {
  venue: VenueSummary;
  distanceKm?: number;
  /** The time that the open status describes. Defaults to the current time. */
  statusInstant?: Date;
  disabled?: boolean;
};

export function VenueCard({
  venue,
  distanceKm,
  statusInstant,
  ...pressableProps
}: VenueCardProps): ReactElement {
  const { t } = useTranslation();
  const formatDistanceLabel = useDistanceLabel();
  const wineCountText = t("vocabulary.wineCount", { count: venue.activeWineCount });

  return (
    <SurfaceCard isPadded={false}>
      <TouchableRipple
        role="button"
        testID="venue-card"
        onPress={() => router.push(`/venue/${venue.id}`)}
        {...pressableProps}
      >
        <View style={styles.content}>
          <VenuePhoto venue={venue} style={styles.thumbnail} />
          <View style={styles.details}>
            <Text variant="titleMedium" numberOfLines={2}>
              {venue.name}
            </Text>
            {distanceKm === undefined && (
              <SecondaryText variant="bodySmall">{venue.address}</SecondaryText>
            )}
            <SecondaryText variant="bodySmall">
              {distanceKm === undefined
                ? wineCountText
                : `${formatDistanceLabel(distanceKm)} · ${wineCountText}`}
            </SecondaryText>
            <RatingSummary
              average={venue.ratingAvg && calculateOverallRating(venue.ratingAvg)}
              ratingCount={venue.ratingCount}
              emptyLabel={t("vocabulary.notEnoughRatings")}
            />
            <OpenStatusTag schedule={venue} instant={statusInstant} />
          </View>
        </View>
      </TouchableRipple>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: "row", gap: SPACING.md, padding: SPACING.md },
  thumbnail: { width: 92, height: 92, borderRadius: RADIUS.control },
  details: { flex: 1, gap: SPACING.xs },
});
