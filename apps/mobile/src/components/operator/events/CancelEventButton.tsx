import type { VenueEvent } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WriteButton } from "@/components/kit/controls/WriteButton";
import { useCancelEventMutation } from "@/hooks/operator/use-event-mutations";
import { requestConfirmation } from "@/stores/confirmation-store";

type CancelEventButtonProps = { event: VenueEvent; isVenueListed: boolean };

export function CancelEventButton({ event, isVenueListed }: CancelEventButtonProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useCancelEventMutation();

  function requestCancellation(): void {
    const keyPrefix = isVenueListed ? "operator.cancellation" : "operator.cancellation.unlisted";
    requestConfirmation({
      title: t("operator.cancellation.title"),
      message: t(`${keyPrefix}.message`, { title: event.title }),
      confirmLabel: t(`${keyPrefix}.confirm`),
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
