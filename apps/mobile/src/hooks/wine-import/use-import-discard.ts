import { useTranslation } from "react-i18next";
import { requestConfirmation } from "@/stores/confirmation-store";
import { setImportSession } from "@/stores/wine-import-store";

/** Returns a function that discards a venue's import after confirmation. */
export function useImportDiscard(): (venueId: string, onDiscard?: () => void) => void {
  const { t } = useTranslation();
  return (venueId, onDiscard) =>
    requestConfirmation({
      title: t("wineImport.discard.title"),
      message: t("wineImport.discard.message"),
      confirmLabel: t("wineImport.discard.action"),
      isDestructive: true,
      onConfirm() {
        setImportSession(venueId, undefined);
        onDiscard?.();
      },
    });
}
