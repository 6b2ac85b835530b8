import { calculateOverallRating } from "@decivino/common";
import type { VenueSummary } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View, type AccessibilityProps } from "react-native";
import { Text } from "react-native-paper";
import { NextEventLine } from "@/components/event/NextEventLine";
import { PressableCard } from "@/components/kit/controls/PressableCard";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { RatingSummary } from "@/components/rating/RatingSummary";
import { useDistanceLabel } from "@/hooks/discovery/use-distance-label";
import { useDetailNavigation } from "@/hooks/use-detail-navigation";
import { RADIUS, SPACING } from "@/lib/theme";
import { OpenStatusTag } from "./OpenStatusTag";
import { VenuePhoto } from "./VenuePhoto";

const MIN_COMPACT_PHOTO_WINDOW_WIDTH = 360;

type VenueCardProps = Pick<AccessibilityProps, "accessibilityActions" | "onAccessibilityAction"> & {
  venue: VenueSummary;
  distanceKm?: number;
  /** The time that the open status describes. Defaults to the current time. */
  statusInstant?: Date;
  /** Leaves more of the map visible. */
  isCompact?: boolean;
  disabled?: boolean;
};

/** A venue without a wine list shows its address instead of the facts that it lacks. */
export function VenueCard({
  venue,
  distanceKm,
  statusInstant,
  isCompact,
  ...pressableProps
}: VenueCardProps): ReactElement {
  const { t } = useTranslation();
  const { openVenue } = useDetailNavigation();
  const formatDistanceLabel = useDistanceLabel();
  const { width, fontScale } = useWindowDimensions();
  const showsPhoto = !isCompact || width / fontScale >= MIN_COMPACT_PHOTO_WINDOW_WIDTH;
  const hasWineList = venue.activeWineCount > 0;
  const facts = [
    distanceKm !== undefined && formatDistanceLabel(distanceKm),
    hasWineList && t("vocabulary.wineCount", { count: venue.activeWineCount }),
  ].filter(Boolean);
  const lineLimit = isCompact ? 1 : undefined;

  return (
    <PressableCard
      testID="venue-card"
      onPress={() => openVenue(venue.id)}
      {...pressableProps}
      thumbnail={
        showsPhoto && (
          <VenuePhoto
            venue={venue}
            style={isCompact ? styles.compactThumbnail : styles.thumbnail}
          />
        )
      }
    >
      <Text variant="titleMedium" numberOfLines={lineLimit ?? 2}>
        {venue.name}
      </Text>
      {(distanceKm === undefined || !hasWineList) && (
        <SecondaryText variant="bodySmall" numberOfLines={lineLimit}>
          {venue.address}
        </SecondaryText>
      )}
      {facts.length > 0 && (
        <SecondaryText variant="bodySmall" numberOfLines={lineLimit}>
          {facts.join(" · ")}
        </SecondaryText>
      )}
      <View style={[styles.status, !isCompact && styles.wrappingStatus]}>
        <RatingSummary
          average={venue.ratingAvg && calculateOverallRating(venue.ratingAvg)}
          ratingCount={venue.ratingCount}
          emptyLabel={hasWineList && !isCompact ? t("vocabulary.notEnoughRatings") : undefined}
        />
        {(hasWineList || venue.hours.length > 0) && (
          <OpenStatusTag schedule={venue} instant={statusInstant} />
        )}
      </View>
      <NextEventLine venue={venue} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 92, height: 92, borderRadius: RADIUS.control },
  compactThumbnail: { width: 56, height: 72, borderRadius: RADIUS.control },
  status: { flexDirection: "row", alignItems: "center", columnGap: SPACING.sm },
  wrappingStatus: { flexWrap: "wrap", rowGap: SPACING.xs },
});
