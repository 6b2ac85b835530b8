import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Tag } from "@/components/kit/status/Tag";
import type { NearbyVenueResults } from "@/hooks/discovery/use-nearby-venues";
import { formatFilterName } from "@/lib/discovery/search-labels";
import { SPACING } from "@/lib/theme";
import { useLanguage } from "@/stores/preferences-store";
import { useOpenFilter } from "@/stores/search-store";

type ResultNotesProps = { results: NearbyVenueResults };

/** Says what the results leave out. */
export function ResultNotes({ results }: ResultNotesProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const openFilter = useOpenFilter();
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
