import type { Claim } from "@decivino/validators";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DecisionButtons } from "@/components/kit/controls/DecisionButtons";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { useWithdrawClaimMutation } from "@/hooks/claims/use-claims";
import { requestConfirmation } from "@/stores/confirmation-store";

type PendingClaimActionsProps = { claim: Claim };

export function PendingClaimActions({ claim }: PendingClaimActionsProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useWithdrawClaimMutation();

  function requestWithdrawal(): void {
    requestConfirmation({
      title: t("claim.withdrawal.title"),
      message: t("claim.withdrawal.message", { name: claim.venueName }),
      confirmLabel: t("claim.withdrawal.action"),
      isDestructive: true,
      onConfirm: () => mutate(claim.id),
    });
  }

  return (
    <>
      <SecondaryText>{t("claim.pendingHint")}</SecondaryText>
      <DecisionButtons
        secondary={{
          label: t("claim.withdrawal.action"),
          isPending: isPending && variables === claim.id,
          onPress: requestWithdrawal,
        }}
        primary={{
          label: t("common.edit"),
          onPress: () => router.push(`/claims/${claim.id}`, { withAnchor: true }),
        }}
      />
    </>
  );
}
