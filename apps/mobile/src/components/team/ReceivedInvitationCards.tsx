import type { ReactNode } from "react";
import { useReceivedInvitationsQuery } from "@/hooks/teams/use-received-invitations";
import { ReceivedInvitationCard } from "./ReceivedInvitationCard";

/** Renders nothing unless the user has an open invitation. */
export function ReceivedInvitationCards(): ReactNode {
  return useReceivedInvitationsQuery().data?.map((invitation) => (
    <ReceivedInvitationCard key={invitation.id} invitation={invitation} />
  ));
}
