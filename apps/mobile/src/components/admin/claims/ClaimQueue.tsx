import type { AdminClaim } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueueList } from "@/components/admin/QueueList";
import { StatusMessage } from "@/components/kit/status/StatusMessage";
import { useAdminClaimsQuery } from "@/hooks/admin/use-admin-queries";
import { ClaimCard } from "./ClaimCard";
import { RejectClaimSheet } from "./RejectClaimSheet";

export function ClaimQueue(): ReactElement {
  const { t } = useTranslation();
  const claimsQuery = useAdminClaimsQuery();
  const [claimToReject, setClaimToReject] = useState<AdminClaim | null>(null);

  return (
    <>
      <QueueList
        query={claimsQuery}
        renderCard={(claim) => <ClaimCard claim={claim} onReject={() => setClaimToReject(claim)} />}
        emptyMessage={
          <StatusMessage
            icon="check-all"
            title={t("admin.claims.empty")}
            message={t("admin.claims.emptyHint")}
          />
        }
      />
      {claimToReject && (
        <RejectClaimSheet claim={claimToReject} onDismiss={() => setClaimToReject(null)} />
      )}
    </>
  );
}
