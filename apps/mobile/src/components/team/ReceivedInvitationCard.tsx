import type { ReceivedInvitation } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DecisionButtons } from "@/components/kit/controls/DecisionButtons";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { Tag } from "@/components/kit/status/Tag";
import { CardHeader } from "@/components/operator/CardHeader";
import { useInvitationAnswers } from "@/hooks/teams/use-received-invitations";
import { formatTimestampDate } from "@/lib/time/device-time";
import { requestConfirmation } from "@/stores/confirmation-store";
import { useLanguage } from "@/stores/preferences-store";

type ReceivedInvitationCardProps = { invitation: ReceivedInvitation };

export function ReceivedInvitationCard({ invitation }: ReceivedInvitationCardProps): ReactElement {
  const { t } = useTranslation();
  const { venueName, venueAddress, role, expiresAt } = invitation;
  const date = formatTimestampDate(expiresAt, useLanguage());
  const { acceptance, refusal } = useInvitationAnswers(invitation);

  function requestRefusal(): void {
    requestConfirmation({
      title: t("team.received.declineTitle"),
      message: t("team.received.declineMessage", { name: venueName }),
      confirmLabel: t("team.received.decline"),
      isDestructive: true,
      onConfirm: refusal.mutate,
    });
  }

  return (
    <SurfaceCard>
      <Tag tone="accent" icon="email-outline" label={t(`team.received.tag.${role}`)} />
      <CardHeader
        title={venueName}
        details={[venueAddress, t("team.invitation.validUntil", { date })]}
      />
      <SecondaryText>{t(`team.roleHint.${role}`)}</SecondaryText>
      <DecisionButtons
        secondary={{
          label: t("team.received.decline"),
          isPending: refusal.isPending,
          onPress: requestRefusal,
        }}
        primary={{
          mode: "contained",
          label: t("team.received.accept"),
          isPending: acceptance.isPending,
          onPress: acceptance.mutate,
        }}
      />
    </SurfaceCard>
  );
}
