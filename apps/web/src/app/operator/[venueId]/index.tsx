import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/kit/layout/Screen";
import { ScrollContent } from "@/components/kit/layout/ScrollContent";
import { QueryBoundary } from "@/components/kit/status/QueryBoundary";
import { AudienceSection } from "@/components/operator/console/AudienceSection";
import { ConfirmationReminder } from "@/components/operator/console/ConfirmationReminder";
import { ListingChecklist } from "@/components/operator/console/ListingChecklist";
import { PublicLinks } from "@/components/operator/console/PublicLinks";
import { TaskMenu } from "@/components/operator/console/TaskMenu";
import { VenueHeader } from "@/components/operator/console/VenueHeader";
import { useOperatorVenueQuery } from "@/hooks/operator/use-operator-venue";
import { EmbedCodeCard } from "~/components/overview/EmbedCodeCard";
import { Columns } from "~/components/shell/Columns";

export default function VenueOverviewScreen(): ReactElement {
  const { t } = useTranslation();
  const { venueId } = useLocalSearchParams<{ venueId: string }>();

  return (
    <Screen title={t("browser.overview")}>
      <QueryBoundary query={useOperatorVenueQuery(venueId)}>
        {(venue) => (
          <ScrollContent>
            <VenueHeader venue={venue} />
            <ConfirmationReminder venue={venue} />
            <Columns
              aside={
                venue.status === "approved" && (
                  <>
                    <PublicLinks venue={venue} />
                    <EmbedCodeCard venueId={venue.id} />
                  </>
                )
              }
            >
              <ListingChecklist venue={venue} />
              <TaskMenu venue={venue} />
              {venue.status !== "pending" && <AudienceSection venueId={venue.id} />}
            </Columns>
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
