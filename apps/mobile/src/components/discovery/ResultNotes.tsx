import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Tag } from "@/components/kit/status/Tag";
import type { NearbyVenueResults } from "@/hooks/discovery/use-nearby-venues";
import type { SearchCenter } from "@/lib/discovery/search-area";
import { formatFilterName } from "@/lib/discovery/search-labels";
import { SPACING } from "@/lib/theme";
import { useLanguage } from "@/stores/preferences-store";
import { useOpenFilter, useSearchStore } from "@/stores/search-store";

type ResultNotesProps = { center: SearchCenter; results: NearbyVenueResults };

/** Says what the results leave out, and why they may not be near the user. */
export function ResultNotes({ center, results }: ResultNotesProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const openFilter = useOpenFilter();
  const isPositionOutdated = useSearchStore((state) => state.isPositionOutdated);
  const filterName = openFilter && formatFilterName(openFilter, language, t);

  return (
    <View role="status" aria-live="polite" style={styles.notes}>
      {filterName && (
        <Tag
          tone="accent"
          icon="eye-off-outline"
          label={`${filterName} · ${t("discovery.filter.hiddenCount", { count: results.closedCount })}`}
        />
      )}
      {results.isTruncated && (
        <Tag tone="warning" icon="information-outline" label={t("discovery.truncated")} />
      )}
      {(center.kind === "capital" || (center.kind === "place" && center.isFallback)) && (
        <Tag tone="warning" icon="crosshairs-off" label={t("discovery.location.unknown")} />
      )}
      {center.kind === "position" && isPositionOutdated && (
        <Tag tone="warning" icon="crosshairs-question" label={t("discovery.location.outdated")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
    pointerEvents: "none",
  },
});
