import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Tag } from "@/components/kit/status/Tag";
import { formatPlannedTime } from "@/lib/discovery/search-labels";
import { SPACING } from "@/lib/theme";
import { useLanguage } from "@/stores/preferences-store";
import { useOpenFilter } from "@/stores/search-store";

/** Says that the results' open status describes the time chosen under "Open at…". */
export function PlannedTimeNote(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const openFilter = useOpenFilter();
  if (openFilter === null || openFilter === "now") return null;
  const dateTime = formatPlannedTime(openFilter, language);

  return (
    <View style={styles.note}>
      <Tag tone="accent" icon="clock-outline" label={t("wineSearch.plannedTime", { dateTime })} />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
