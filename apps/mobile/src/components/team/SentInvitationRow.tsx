import type { Invitation } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useRevokeInvitationMutation, useSendInvitationMutation } from "@/hooks/teams/use-team";
import { useCurrentMinute } from "@/hooks/use-current-minute";
import { formatTimestampDate } from "@/lib/time/device-time";
import { useIsOffline } from "@/stores/connectivity-store";
import { useLanguage } from "@/stores/preferences-store";
import { TeamRow } from "./TeamRow";

type SentInvitationRowProps = { invitation: Invitation; canManage: boolean };

export function SentInvitationRow({ invitation, canManage }: SentInvitationRowProps): ReactElement {
  const { t } = useTranslation();
  const { venueId, email, role, expiresAt } = invitation;
  const isExpired = new Date(expiresAt) <= useCurrentMinute();
  const date = formatTimestampDate(expiresAt, useLanguage());
  const renewal = useSendInvitationMutation(venueId);
  const revocation = useRevokeInvitationMutation();
  const disabled = useIsOffline() || renewal.isPending || revocation.isPending;
  const validity = t(`team.invitation.${isExpired ? "expired" : "validUntil"}`, { date });

  return (
    <TeamRow
      title={email}
      details={[`${t(`team.role.${role}`)} · ${validity}`]}
      actions={[
        canManage && {
          icon: "email-outline",
          title: t("team.invitation.resend"),
          disabled,
          onPress: () => renewal.mutate({ email, maxRole: role }),
        },
        canManage && {
          icon: "close",
          title: t("team.invitation.revoke"),
          isDestructive: true,
          disabled,
          onPress: () => revocation.mutate(invitation),
        },
      ]}
    />
  );
}
