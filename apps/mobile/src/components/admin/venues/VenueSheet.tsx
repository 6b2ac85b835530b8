import type { AdminUser, AdminVenue } from "@decivino/validators";
import type { ReactElement } from "react";
import { InvitationSheet } from "@/components/team/InvitationSheet";
import { RemoveMemberSheet } from "@/components/team/RemoveMemberSheet";
import { HideVenueSheet } from "./HideVenueSheet";

export type VenueSheetRequest = { venue: AdminVenue } & (
  { action: "hide" | "invite" } | { action: "removeOperator"; operator: AdminUser }
);

type VenueSheetProps = { request: VenueSheetRequest; onDismiss: () => void };

/** The sheet that a card has asked for. It lives outside the list, which recycles its cards. */
export function VenueSheet({ request, onDismiss }: VenueSheetProps): ReactElement {
  const { venue } = request;
  switch (request.action) {
    case "hide":
      return <HideVenueSheet venue={venue} onDismiss={onDismiss} />;
    case "invite":
      return <InvitationSheet venueId={venue.id} onDismiss={onDismiss} />;
    case "removeOperator":
      return (
        <RemoveMemberSheet venueId={venue.id} member={request.operator} onDismiss={onDismiss} />
      );
  }
}
