import type { OperatorVenue } from "@decivino/validators";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { useColors } from "@/hooks/use-colors";
import { getChecklist } from "@/lib/operator/listing-status";
import { RADIUS, SPACING } from "@/lib/theme";

type ListingChecklistProps = { venue: OperatorVenue };

export function ListingChecklist({ venue }: ListingChecklistProps): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const items = getChecklist(venue);
  const missingItems = items.filter((item) => !item.isComplete);
  const completeCount = items.length - missingItems.length;
  if (missingItems.length === 0) return null;

  return (
    <SurfaceCard isPadded={false}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="titleMedium">
            {t("operator.checklist.title")}
          </Text>
          <SecondaryText variant="bodySmall">
            {t("operator.checklist.progress", { completeCount, totalCount: items.length })}
          </SecondaryText>
        </View>
        <View style={styles.progress}>
          {items.map(({ name }, index) => (
            <View
              key={name}
              style={[
                styles.segment,
                { backgroundColor: index < completeCount ? colors.primary : colors.outlineVariant },
              ]}
            />
          ))}
        </View>
      </View>
      {missingItems.map(({ name, screenName }) => (
        <MenuRow
          key={name}
          icon="plus-circle-outline"
          title={t(`operator.checklist.${name}`)}
          onPress={() => router.push(`/operator/${venue.id}/${screenName}`)}
        />
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, padding: SPACING.lg, paddingBottom: SPACING.xs },
  titles: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  progress: { flexDirection: "row", gap: SPACING.xs },
  segment: { flex: 1, height: SPACING.xs, borderRadius: RADIUS.pill },
});
