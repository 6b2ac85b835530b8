import { BackendError } from "@decivino/common";
import { ERROR_STATUS_BY_CODE, LIMITS, type WineImportResult } from "@decivino/validators";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { PickedFile } from "@/device/device-services";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { showToast } from "@/stores/toast-store";

type ImportSource = {
  /** `null` for pasted cells. */
  fileName: string | null;
  bytes: Uint8Array<ArrayBuffer>;
};
type Preview = ImportSource & { result: WineImportResult };
type ConfirmationRequest = { source: ImportSource; deactivateMissing: boolean };

type WineImport = {
  preview: Preview | undefined;
  closePreview: () => void;
  /** Opens the file picker and previews the chosen file. */
  filePreview: UseMutationResult<void, Error, void>;
  textPreview: UseMutationResult<void, Error, string>;
  confirmation: UseMutationResult<WineImportResult, Error, ConfirmationRequest>;
};

/** A dry run changes nothing, so no query needs to be invalidated. */
const PREVIEW_META = { hasInlineError: true, hasOwnInvalidation: true };

/** Fails as the backend would, without reading or uploading the file. */
function assertWithinSizeLimit({ byteCount }: PickedFile): void {
  if (byteCount <= LIMITS.spreadsheetBytes) return;
  throw new BackendError("http", `byteCount ${byteCount} exceeds ${LIMITS.spreadsheetBytes}`, {
    status: ERROR_STATUS_BY_CODE.payload_too_large,
    code: "payload_too_large",
  });
}

export function useWineImport(venueId: string): WineImport {
  const { t } = useTranslation();
  const { backendClient, filePicker, haptics } = useAppRuntime();
  const { importWines } = backendClient.wineImport;
  const [preview, setPreview] = useState<Preview>();

  const confirmation = useMutation({
    mutationFn: ({ source, deactivateMissing }: ConfirmationRequest) =>
      importWines(venueId, source.bytes, { deactivateMissing }),
    meta: { hasInlineError: true },
    onSuccess(result, { source }) {
      // Another edit since the preview can make a row invalid.
      if (result.errorCount > 0) {
        setPreview({ ...source, result });
        return;
      }
      haptics.playSuccess();
      showToast(t("wineImport.imported"));
    },
  });

  function closePreview(): void {
    setPreview(undefined);
    confirmation.reset();
  }

  async function loadPreview(source: ImportSource): Promise<void> {
    setPreview({ ...source, result: await importWines(venueId, source.bytes, { dryRun: true }) });
  }

  const filePreview = useMutation({
    async mutationFn() {
      const file = await filePicker.pickSpreadsheet();
      if (!file) return;
      closePreview();
      assertWithinSizeLimit(file);
      await loadPreview({ fileName: file.name, bytes: await file.readBytes() });
    },
    meta: PREVIEW_META,
  });

  const textPreview = useMutation({
    mutationFn: (text: string) =>
      loadPreview({ fileName: null, bytes: new TextEncoder().encode(text) }),
    meta: PREVIEW_META,
    onSuccess: () => filePreview.reset(),
  });

  return { preview, closePreview, filePreview, textPreview, confirmation };
}
