import type { AdminClaim } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ReasonSheet } from "@/components/admin/ReasonSheet";
import { useRejectClaimMutation } from "@/hooks/admin/use-claim-decisions";

const COMMON_REASON_KEYS = ["noSystem", "notVerified", "duplicate"] as const;

type RejectClaimSheetProps = { claim: AdminClaim; onDismiss: () => void };

export function RejectClaimSheet({ claim, onDismiss }: RejectClaimSheetProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useRejectClaimMutation();

  return (
    <ReasonSheet
      actionLabel={t("admin.claims.rejection.action")}
      hint={t("admin.claims.rejection.hint", { email: claim.claimant.email })}
      commonReasons={COMMON_REASON_KEYS.map((key) => t(`reasons.${key}`))}
      mutation={mutation}
      onSubmit={(reason) =>
        mutation.mutate({ claimId: claim.id, reason }, { onSuccess: onDismiss })
      }
      onDismiss={onDismiss}
    />
  );
}
