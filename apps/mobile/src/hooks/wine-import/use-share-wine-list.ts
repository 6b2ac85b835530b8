import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { useLanguage } from "@/stores/preferences-store";

export type WineListFile = "export" | "template";

/** Downloads the file as CSV in the app's language and opens the share sheet. */
export function useShareWineListMutation(
  venueId: string,
  file: WineListFile,
): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const language = useLanguage();
  const { backendClient, sharing } = useAppRuntime();
  const { exportWines, getTemplate } = backendClient.wineImport;
  const downloadFile = file === "export" ? exportWines : getTemplate;

  return useMutation({
    async mutationFn() {
      const bytes = await downloadFile(venueId, { language });
      await sharing.shareFile({
        name: t(`wineImport.${file}.fileName`),
        mimeType: "text/csv",
        bytes,
      });
    },
    meta: { hasOwnInvalidation: true },
  });
}
