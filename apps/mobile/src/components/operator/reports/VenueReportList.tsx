import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CardList } from "@/components/kit/layout/CardList";
import { QueryBoundary } from "@/components/kit/status/QueryBoundary";
import { StatusMessage } from "@/components/kit/status/StatusMessage";
import { useVenueReportsQuery } from "@/hooks/operator/use-reports";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { VenueReportCard } from "./VenueReportCard";

type VenueReportListProps = { venueId: string };

export function VenueReportList({ venueId }: VenueReportListProps): ReactNode {
  const { t } = useTranslation();
  const reportsQuery = useVenueReportsQuery(venueId);
  const pullToRefreshProps = usePullToRefresh(reportsQuery.refetch);

  return (
    <QueryBoundary query={reportsQuery}>
      {(reports) => (
        <CardList
          data={reports}
          // The key stops a recycled card from showing another report's pending mutation.
          renderItem={({ item }) => <VenueReportCard key={item.id} report={item} />}
          ListEmptyComponent={
            <StatusMessage
              icon="check-circle-outline"
              title={t("operator.reports.empty.title")}
              message={t("operator.reports.empty.message")}
            />
          }
          {...pullToRefreshProps}
        />
      )}
    </QueryBoundary>
  );
}
