import { calculateDistanceKm, calculateOverallRating, formatDistance } from "@decivino/common";
import type { VenueSummary } from "@decivino/validators";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { Tag } from "@/components/kit/status/Tag";
import { RatingSummary } from "@/components/rating/RatingSummary";
import { SPACING, TOUCH_TARGET_SIZE } from "@/lib/theme";
import { useLanguage } from "@/stores/preferences-store";
import { useUserPosition } from "@/stores/search-store";
import { OpenStatusTag } from "./OpenStatusTag";

type VenueHeadingProps = { venue: VenueSummary };

export function VenueHeading({ venue }: VenueHeadingProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const userPosition = useUserPosition();
  const distance =
    userPosition && formatDistance(calculateDistanceKm(userPosition, venue), language);

  return (
    <View style={styles.heading}>
      <Text role="heading" variant="headlineLarge" maxFontSizeMultiplier={1.5}>
        {venue.name}
      </Text>
      <SecondaryText selectable>
        {distance
          ? `${venue.address} · ${t("discovery.distanceFrom.position", { distance })}`
          : venue.address}
      </SecondaryText>
      <View style={styles.tags}>
        <RatingSummary
          average={venue.ratingAvg && calculateOverallRating(venue.ratingAvg)}
          ratingCount={venue.ratingCount}
        />
        <OpenStatusTag schedule={venue} />
        <Pressable
          role="button"
          onPress={() => router.push("/about-system")}
          style={({ pressed }) => [styles.chip, pressed && styles.pressedChip]}
        >
          <Tag tone="accent" icon="information-outline" label={t("venue.keptFresh")} />
        </Pressable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
  tags: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  chip: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: "100%",
    justifyContent: "center",
    marginVertical: -SPACING.md,
  },
  pressedChip: { opacity: 0.7 },
});
