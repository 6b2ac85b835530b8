import { formatWineTitle } from "@decivino/common";
import type { OpenReport } from "@decivino/validators";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { DecisionButtons } from "@/components/kit/controls/DecisionButtons";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { Notice } from "@/components/kit/status/Notice";
import { Tag } from "@/components/kit/status/Tag";
import { CardHeader } from "@/components/operator/CardHeader";
import { useResolveVenueReportMutation } from "@/hooks/operator/use-reports";
import { formatTimestampDate } from "@/lib/time/device-time";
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
  const date = formatTimestampDate(report.createdAt, useLanguage());
  const { mutate, isPending, variables } = useResolveVenueReportMutation(report);
  const wine = report.wineSummary;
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
      <CardHeader
        title={wine ? formatWineTitle(wine, t) : report.venueName}
        details={[wine?.producer, t("operator.reports.count", { count: report.reportCount, date })]}
      />
      {topic === "closure" && (
        <Text variant="bodyMedium">{t("operator.reports.closure.hint")}</Text>
      )}
      <DecisionButtons
        secondary={{
          label: t(topic === "wine" ? "operator.reports.wine.dismiss" : "operator.reports.resolve"),
          isPending: isPending && !variables.deactivatesWine,
          onPress: () => mutate({ deactivatesWine: false }),
        }}
        primary={
          topic && {
            label: t(`operator.reports.${topic}.fix`),
            isPending: isPending && variables.deactivatesWine,
            onPress: fixListing,
          }
        }
      />
    </SurfaceCard>
  );
}
