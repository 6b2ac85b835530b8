import type { Claim } from "@decivino/validators";
import { router } from "expo-router";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { Notice } from "@/components/kit/status/Notice";
import { Tag } from "@/components/kit/status/Tag";
import { CardHeader } from "@/components/operator/CardHeader";
import { formatTimestampDate } from "@/lib/time/device-time";
import { useLanguage } from "@/stores/preferences-store";
import { useIsVenueOperator } from "@/stores/session-store";
import { OpenConsoleButton } from "./OpenConsoleButton";
import { PendingClaimActions } from "./PendingClaimActions";

const TAG_PROPS_BY_STATUS: Record<Claim["status"], Omit<ComponentProps<typeof Tag>, "label">> = {
  pending: { tone: "warning", icon: "clock-outline" },
  approved: { tone: "positive", icon: "check" },
  rejected: { tone: "negative", icon: "close" },
};

type OwnClaimCardProps = { claim: Claim; canResubmit?: boolean };

export function OwnClaimCard({ claim, canResubmit }: OwnClaimCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { id, venueId, venueName, venueAddress, status, reason, createdAt } = claim;
  const isOperator = useIsVenueOperator(venueId);

  return (
    <SurfaceCard>
      <Tag {...TAG_PROPS_BY_STATUS[status]} label={t(`claim.status.${status}`)} />
      <CardHeader
        title={venueName}
        details={[
          venueAddress,
          t("claim.sentOn", { date: formatTimestampDate(createdAt, language) }),
        ]}
      />
      {status === "pending" && <PendingClaimActions claim={claim} />}
      {reason !== null && <Notice message={t("claim.reason", { reason })} />}
      {canResubmit && (
        <ActionButton
          mode="tonal"
          icon="pencil-outline"
          label={t("claim.resubmit")}
          onPress={() => router.push(`/claims/${id}`)}
        />
      )}
      {status === "approved" &&
        (isOperator ? (
          <OpenConsoleButton venueId={venueId} />
        ) : (
          <SecondaryText>{t("claim.accessRemoved")}</SecondaryText>
        ))}
    </SurfaceCard>
  );
}
