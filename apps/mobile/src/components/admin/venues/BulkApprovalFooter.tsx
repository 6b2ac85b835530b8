import { LIMITS } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WriteButton } from "@/components/kit/controls/WriteButton";
import { ScreenFooter } from "@/components/kit/layout/ScreenFooter";
import { useUnclaimedVenueIds, useVenueStatusChange } from "@/hooks/admin/use-admin-venues";
import { requestConfirmation } from "@/stores/confirmation-store";

type BulkApprovalFooterProps = { searchText: string };

export function BulkApprovalFooter({ searchText }: BulkApprovalFooterProps): ReactElement | null {
  const { t } = useTranslation();
  const changeStatus = useVenueStatusChange();
  const venueIds = useUnclaimedVenueIds(searchText);
  const venueCount = venueIds.length;
  const labelKey = venueCount < LIMITS.venuesPerStatusChange ? "approveAll" : "approveFirst";
  if (venueCount <= 1) return null;

  function requestApproval(): void {
    requestConfirmation({
      title: t("admin.venues.bulk.title"),
      message: t("admin.venues.bulk.consequence", { venueCount }),
      confirmLabel: t("admin.confirmApproval"),
      onConfirm: () =>
        changeStatus({
          venueIds,
          status: "approved",
          previousStatus: "pending",
          getSuccessMessage: (approvedCount) =>
            t("admin.venues.bulk.done", { venueCount: approvedCount }),
        }),
    });
  }

  return (
    <ScreenFooter>
      <WriteButton
        icon="check-all"
        label={t(`admin.venues.bulk.${labelKey}`, { venueCount })}
        onPress={requestApproval}
      />
    </ScreenFooter>
  );
}
