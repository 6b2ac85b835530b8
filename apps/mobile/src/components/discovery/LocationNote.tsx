import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Tag } from "@/components/kit/status/Tag";
import { SPACING } from "@/lib/theme";
import { useSearchCenter, useSearchStore } from "@/stores/search-store";

/** Says why the search centre may not be where the user is. */
export function LocationNote(): ReactElement | null {
  const { t } = useTranslation();
  const center = useSearchCenter();
  const isPositionOutdated = useSearchStore((state) => state.isPositionOutdated);
  const isOutdated = center?.kind === "position" && isPositionOutdated;
  const isFallback = center?.kind === "capital" || (center?.kind === "place" && center.isFallback);
  if (!isOutdated && !isFallback) return null;

  return (
    <View role="status" aria-live="polite" style={styles.note}>
      <Tag
        tone="warning"
        icon={isOutdated ? "crosshairs-question" : "crosshairs-off"}
        label={t(`discovery.location.${isOutdated ? "outdated" : "unknown"}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs, pointerEvents: "none" },
});
