import { LIMITS, type VenueImportOptions, type VenueImportResult } from "@decivino/validators";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { showToast } from "@/stores/toast-store";

type ImportRequest = {
  fileName: string;
  bytes: Uint8Array<ArrayBuffer>;
  options: VenueImportOptions;
};
export type ImportRun = ImportRequest & { result: VenueImportResult };

type VenueImport = {
  /** The last preview or import that succeeded. */
  run: ImportRun | undefined;
  /** Repeats `run` with changed options or, without any, previews a file that the user picks. */
  mutation: UseMutationResult<void, Error, Partial<VenueImportOptions> | undefined>;
};

const PREVIEW_OPTIONS = { approve: false, invite: false, skipInvalid: true, dryRun: true };

export function useVenueImport(): VenueImport {
  const { t } = useTranslation();
  const { backendClient, filePicker } = useAppRuntime();
  const [run, setRun] = useState<ImportRun>();

  async function sendRequest(request: ImportRequest): Promise<void> {
    const result = await backendClient.admin.importVenues(request.bytes, request.options);
    setRun({ ...request, result });
  }

  const mutation = useMutation({
    meta: { hasInlineError: true },
    async mutationFn(changes: Partial<VenueImportOptions> | undefined) {
      if (run && changes) return sendRequest({ ...run, options: { ...run.options, ...changes } });
      const file = await filePicker.pickSpreadsheet();
      if (!file) return;
      if (file.byteCount > LIMITS.spreadsheetBytes) return showToast(t("errors.payload_too_large"));
      const options = { ...(run?.options ?? PREVIEW_OPTIONS), dryRun: true };
      await sendRequest({ fileName: file.name, bytes: await file.readBytes(), options });
    },
  });

  return { run, mutation };
}
