import { i18n } from "./i18n";
import { requestConfirmation } from "@/stores/confirmation-store";

/** Calls `onConfirm` if the user agrees to lose unsaved input. */
export function confirmDiscard(onConfirm: () => void): void {
  requestConfirmation({
    title: i18n.t("common.discard.title"),
    message: i18n.t("common.discard.message"),
    confirmLabel: i18n.t("common.discard.confirm"),
    cancelLabel: i18n.t("common.discard.cancel"),
    isDestructive: true,
    onConfirm,
  });
}
