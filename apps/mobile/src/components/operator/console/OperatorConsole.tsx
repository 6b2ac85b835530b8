import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl } from "react-native";
import { RadioChips } from "@/components/kit/controls/RadioChips";
import { Screen } from "@/components/kit/layout/Screen";
import { ScrollContent } from "@/components/kit/layout/ScrollContent";
import { LoadingSkeleton } from "@/components/kit/status/LoadingSkeleton";
import { QueryBoundary } from "@/components/kit/status/QueryBoundary";
import {
  OPERATOR_KEY_PREFIX,
  useOperatedVenuesQuery,
  useOperatorVenueQuery,
} from "@/hooks/operator/use-operator-venue";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { formatBranchLabel } from "@/lib/operator/branch-label";
import { selectOperatedVenue } from "@/stores/operator-store";
import { AudienceSection } from "./AudienceSection";
import { ConfirmationReminder } from "./ConfirmationReminder";
import { ListingChecklist } from "./ListingChecklist";
import { PublicLinks } from "./PublicLinks";
import { TaskMenu } from "./TaskMenu";
import { VenueHeader } from "./VenueHeader";

type OperatorConsoleProps = { initialVenueId: string };

export function OperatorConsole({ initialVenueId }: OperatorConsoleProps): ReactElement {
  const { t } = useTranslation();
  const { queryClient } = useAppRuntime();
  const [venueId, setVenueId] = useState(initialVenueId);
  const { data: operatedVenues = [] } = useOperatedVenuesQuery();
  const venueQuery = useOperatorVenueQuery(venueId);
  const pullToRefreshProps = usePullToRefresh(() =>
    queryClient.invalidateQueries({ queryKey: OPERATOR_KEY_PREFIX }),
  );
  const summary = venueQuery.data ?? operatedVenues.find(({ id }) => id === venueId);

  function selectVenue(id: string): void {
    setVenueId(id);
    selectOperatedVenue(id);
  }

  return (
    <Screen title={t("profile.operatorConsole")}>
      {operatedVenues.length > 1 && (
        <RadioChips
          label={t("operator.venues")}
          choices={operatedVenues.map((venue) => ({
            value: venue.id,
            label: formatBranchLabel(venue, operatedVenues),
          }))}
          selectedValue={venueId}
          onSelect={selectVenue}
        />
      )}
      <ScrollContent key={venueId} refreshControl={<RefreshControl {...pullToRefreshProps} />}>
        {summary && <VenueHeader venue={summary} />}
        <QueryBoundary query={venueQuery} skeleton={<LoadingSkeleton isPadded={false} />}>
          {(venue) => (
            <>
              <ConfirmationReminder venue={venue} />
              <ListingChecklist venue={venue} />
              <TaskMenu venue={venue} />
              {venue.status !== "pending" && <AudienceSection venueId={venue.id} />}
              {venue.status === "approved" && <PublicLinks venue={venue} />}
            </>
          )}
        </QueryBoundary>
      </ScrollContent>
    </Screen>
  );
}
