import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OpenConsoleButton } from "@/components/claim/OpenConsoleButton";
import { ScrollContent } from "@/components/kit/layout/ScrollContent";
import { QueryBoundary } from "@/components/kit/status/QueryBoundary";
import { StatusMessage } from "@/components/kit/status/StatusMessage";
import { useReceivedInvitationsQuery } from "@/hooks/teams/use-received-invitations";
import { useCurrentUser } from "@/stores/session-store";
import { ReceivedInvitationCards } from "./ReceivedInvitationCards";

export function ReceivedInvitationList(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const invitationsQuery = useReceivedInvitationsQuery();
  const newestVenueId = user?.operatedVenueIds.at(-1);

  return (
    <QueryBoundary query={invitationsQuery}>
      {(invitations) =>
        invitations.length > 0 ? (
          <ScrollContent>
            <ReceivedInvitationCards />
          </ScrollContent>
        ) : (
          <StatusMessage
            icon="email-check-outline"
            title={t("team.received.empty")}
            message={t("team.received.emptyHint", { email: user?.email ?? "" })}
          >
            {newestVenueId !== undefined && <OpenConsoleButton venueId={newestVenueId} />}
          </StatusMessage>
        )
      }
    </QueryBoundary>
  );
}
