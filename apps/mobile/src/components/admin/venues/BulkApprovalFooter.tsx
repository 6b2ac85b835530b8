import type { AdminVenue } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScreenFooter } from "@/components/ScreenFooter";
import { WriteButton } from "@/components/WriteButton";
import { useVenueStatusChange } from "@/hooks/admin/use-admin-venues";
import { requestConfirmation } from "@/stores/confirmation-store";

type BulkApprovalFooterProps = {
  /** The pending venues that the list has loaded. */
  venues: AdminVenue[];
};

export function BulkApprovalFooter({ venues }: BulkApprovalFooterProps): ReactElement {
  const { t } = useTranslation();
  const changeStatus = useVenueStatusChange();
  const count = venues.length;

  async function requestApproval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("admin.venues.bulk.title"),
      message: t("admin.venues.bulk.message", {
        firstName: venues[0]?.name ?? "",
        lastName: venues.at(-1)?.name ?? "",
      }),
      confirmLabel: t("admin.confirmApproval"),
    });
    if (!isConfirmed) return;
    changeStatus({
      venueIds: venues.map(({ id }) => id),
      status: "approved",
      previousStatus: "pending",
      successMessage: t("admin.venues.bulk.done", { venueCount: count }),
    });
  }

  return (
    <ScreenFooter>
      <WriteButton
        icon="check-all"
        label={t("admin.venues.bulk.action", { count })}
        onPress={() => void requestApproval()}
      />
    </ScreenFooter>
  );
}
