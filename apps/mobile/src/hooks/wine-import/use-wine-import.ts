import { BackendError, formatColumnAssignments, hasErrorCode } from "@decivino/common";
import { ERROR_STATUS_BY_CODE, LIMITS, type ColumnAssignments } from "@decivino/validators";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { createWineReview, rebaseEdits } from "@/lib/wine-import/review";
import { showToast } from "@/stores/toast-store";
import {
  getImportSession,
  setImportSession,
  useWineImportStore,
  type ImportSession,
  type ImportSource,
} from "@/stores/wine-import-store";

export type WineImport = {
  session: ImportSession | undefined;
  /** Without a file, it opens the file picker. */
  fileDraft: UseMutationResult<void, Error, ImportSource | undefined>;
  textDraft: UseMutationResult<void, Error, string>;
  columnChange: UseMutationResult<void, Error, ColumnAssignments>;
  publication: UseMutationResult<void, Error, ImportSession>;
};

/** A draft changes nothing, so no query needs to be invalidated. */
const DRAFT_META = { hasInlineError: true, hasOwnInvalidation: true };

/** Fails as the backend would, without reading or uploading the file. */
function assertWithinSizeLimit(byteCount: number): void {
  if (byteCount <= LIMITS.menuBytes) return;
  throw new BackendError("http", `byteCount ${byteCount} exceeds ${LIMITS.menuBytes}`, {
    status: ERROR_STATUS_BY_CODE.payload_too_large,
    code: "payload_too_large",
  });
}

export function useWineImport(venueId: string): WineImport {
  const { t } = useTranslation();
  const { backendClient, filePicker, haptics } = useAppRuntime();
  const { createDraft, applyReview } = backendClient.wineImport;
  const isFocused = useIsFocused();
  const session = useWineImportStore((state) => state.sessionsByVenueId[venueId]);
  const pendingFile = useWineImportStore((state) => state.pendingFile);

  async function startReview(source: ImportSource): Promise<void> {
    assertWithinSizeLimit(source.bytes.length);
    const draft = await createDraft(venueId, source.bytes);
    setImportSession(venueId, { source, draft, columns: {}, editsBySourceKey: {}, keptWines: {} });
  }

  async function refreshDraft(changedColumns: ColumnAssignments = {}): Promise<void> {
    const { source, columns: previousColumns } = getImportSession(venueId) ?? {};
    if (!source) return;
    const columns = { ...previousColumns, ...changedColumns };
    const draft = await createDraft(venueId, source.bytes, {
      columns: formatColumnAssignments(columns),
    });
    const latestSession = getImportSession(venueId);
    if (latestSession?.source !== source) return;
    setImportSession(venueId, {
      ...latestSession,
      draft,
      columns,
      editsBySourceKey: rebaseEdits(latestSession, draft),
    });
  }

  const publication = useMutation({
    async mutationFn(reviewedSession: ImportSession) {
      await applyReview(venueId, createWineReview(reviewedSession)).catch(async (error: Error) => {
        if (hasErrorCode(error, "edit_conflict")) await refreshDraft();
        throw error;
      });
    },
    meta: { hasInlineError: true },
    onSuccess() {
      setImportSession(venueId, undefined);
      haptics.playSuccess();
      showToast(t("wineImport.imported"));
    },
  });

  const fileDraft = useMutation({
    async mutationFn(source: ImportSource | undefined) {
      if (source) return startReview(source);
      const file = await filePicker.pickSpreadsheet();
      if (!file) return;
      assertWithinSizeLimit(file.byteCount);
      await startReview({ name: file.name, bytes: await file.readBytes() });
    },
    meta: DRAFT_META,
    onMutate: () => publication.reset(),
  });

  const textDraft = useMutation({
    mutationFn: (text: string) =>
      startReview({ name: null, bytes: new TextEncoder().encode(text) }),
    meta: DRAFT_META,
    onMutate() {
      fileDraft.reset();
      publication.reset();
    },
  });

  const columnChange = useMutation({
    mutationFn: (columns: ColumnAssignments) => refreshDraft(columns),
    meta: DRAFT_META,
  });

  const draftFile = fileDraft.mutate;
  useEffect(() => {
    if (!pendingFile || !isFocused) return;
    useWineImportStore.getState().setPendingFile(undefined);
    draftFile(pendingFile);
  }, [pendingFile, isFocused, draftFile]);

  return { session, fileDraft, textDraft, columnChange, publication };
}
