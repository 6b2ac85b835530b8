import type { OperatorVenue } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WriteButton } from "@/components/kit/controls/WriteButton";
import { Notice } from "@/components/kit/status/Notice";
import { useConfirmWineListMutation } from "@/hooks/operator/use-venue-mutations";
import { useCurrentMinute } from "@/hooks/use-current-minute";
import { isConfirmationDue } from "@/lib/operator/listing-status";

type ConfirmationReminderProps = { venue: OperatorVenue };

export function ConfirmationReminder({ venue }: ConfirmationReminderProps): ReactElement | null {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const { mutate, isPending } = useConfirmWineListMutation();
  if (!isConfirmationDue(venue, now)) return null;

  return (
    <Notice tone="warning" icon="history" message={t("operator.confirmation.reminder")}>
      <WriteButton
        icon="check"
        label={t("operator.confirmation.confirmList")}
        isPending={isPending}
        onPress={() => mutate(venue.id)}
      />
    </Notice>
  );
}
