import type { VenueEvent } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WriteButton } from "@/components/kit/controls/WriteButton";
import { useCancelEventMutation } from "@/hooks/operator/use-event-mutations";
import { requestConfirmation } from "@/stores/confirmation-store";

type CancelEventButtonProps = { event: VenueEvent };

export function CancelEventButton({ event }: CancelEventButtonProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useCancelEventMutation();

  function requestCancellation(): void {
    requestConfirmation({
      title: t("operator.cancellation.title"),
      message: t("operator.cancellation.message", { title: event.title }),
      confirmLabel: t("operator.cancellation.confirm"),
      cancelLabel: t("operator.cancellation.keep"),
      isDestructive: true,
      onConfirm: () => mutate(event.id),
    });
  }

  return (
    <WriteButton
      mode="outlined"
      icon="calendar-remove-outline"
      label={t("operator.cancellation.action")}
      isDestructive
      isPending={isPending}
      onPress={requestCancellation}
    />
  );
}
