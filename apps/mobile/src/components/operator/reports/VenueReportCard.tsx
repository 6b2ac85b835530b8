import type { OpenReport } from "@decivino/validators";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/components/ActionButton";
import { Notice } from "@/components/Notice";
import { SecondaryText } from "@/components/SecondaryText";
import { SurfaceCard } from "@/components/SurfaceCard";
import { Tag } from "@/components/Tag";
import { useResolveVenueReportMutation } from "@/hooks/operator/use-reports";
import { formatTimestampDate } from "@/lib/device-time";
import { SPACING } from "@/lib/theme";
import { useIsOffline } from "@/stores/connectivity-store";
import { useLanguage } from "@/stores/preferences-store";

/** A reason in the reporter's own words has no topic, and so no suggested fix. */
const TOPIC_BY_REASON = new Map<string, "wine" | "hours" | "closure">([
  ["not_available", "wine"],
  ["wrong_hours", "hours"],
  ["closed_permanently", "closure"],
]);

type VenueReportCardProps = { report: OpenReport };

export function VenueReportCard({ report }: VenueReportCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const { mutate, isPending, variables } = useResolveVenueReportMutation(report);
  const topic = TOPIC_BY_REASON.get(report.reason);

  function fixListing(): void {
    if (topic === "wine") mutate({ deactivatesWine: true });
    else router.push(`/operator/${report.venueId}/hours`);
  }

  return (
    <SurfaceCard>
      {topic ? (
        <Tag tone="warning" icon="flag-outline" label={t(`operator.reports.${topic}.reason`)} />
      ) : (
        <Notice tone="warning" icon="flag-outline" message={report.reason} />
      )}
      <View>
        <Text role="heading" variant="titleMedium">
          {report.wineName ?? report.venueName}
        </Text>
        <SecondaryText variant="bodySmall">
          {t("operator.reports.count", {
            count: report.reportCount,
            date: formatTimestampDate(report.createdAt, language),
          })}
        </SecondaryText>
      </View>
      {topic === "closure" && (
        <Text variant="bodyMedium">{t("operator.reports.closure.hint")}</Text>
      )}
      <View style={styles.actions}>
        {topic && (
          <ActionButton
            mode="tonal"
            label={t(`operator.reports.${topic}.fix`)}
            isPending={isPending && variables.deactivatesWine}
            disabled={isOffline}
            onPress={fixListing}
            style={styles.action}
          />
        )}
        <ActionButton
          mode="outlined"
          label={t(topic === "wine" ? "operator.reports.wine.dismiss" : "operator.reports.resolve")}
          isPending={isPending && !variables.deactivatesWine}
          disabled={isOffline}
          onPress={() => mutate({ deactivatesWine: false })}
          style={styles.action}
        />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});
