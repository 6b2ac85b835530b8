import { formatWineTitle } from "@decivino/common";
import type { AdminReport } from "@decivino/validators";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { CardHeader } from "@/components/operator/CardHeader";
import { useResolveReportMutation } from "@/hooks/admin/use-resolve-report-mutation";
import { requestConfirmation } from "@/stores/confirmation-store";
import { ReportDecision } from "./ReportDecision";

type ListingReportCardProps = { report: AdminReport };

/** A report of a wine or a venue, which the venue's operators see too. */
export function ListingReportCard({ report }: ListingReportCardProps): ReactElement {
  const { t } = useTranslation();
  const { mutate: resolveReport } = useResolveReportMutation();
  const { venueId, venueName, wineSummary: wine, reason } = report;

  function openConsole(): void {
    router.push(`/operator/${venueId}`);
  }

  function requestVenueHiding(): void {
    requestConfirmation({
      title: t("admin.reports.hideVenue.title"),
      message: t("admin.reports.hideVenue.message", { name: venueName }),
      confirmLabel: t("admin.venues.hide"),
      isDestructive: true,
      onConfirm: () => resolveReport({ report, hidesVenue: true }),
    });
  }

  return (
    <SurfaceCard>
      <CardHeader
        title={wine ? formatWineTitle(wine, t) : venueName}
        details={wine ? [wine.producer, venueName] : []}
        actions={[
          { icon: "store-cog-outline", title: t("admin.openConsole"), onPress: openConsole },
          {
            icon: "eye-outline",
            title: t("admin.reports.openVenue"),
            onPress: () => router.push(`/venue/${venueId}`),
          },
        ]}
      />
      <ReportDecision
        report={report}
        resolveLabel={t("operator.reports.resolve")}
        correctiveAction={
          reason === "closed_permanently"
            ? { label: t("admin.reports.hideVenue.action"), onPress: requestVenueHiding }
            : { label: t("admin.reports.fix"), onPress: openConsole }
        }
      />
    </SurfaceCard>
  );
}
