import { BackendError, formatColumnAssignments, hasErrorCode } from "@decivino/common";
import { ERROR_STATUS_BY_CODE, LIMITS, type ColumnAssignments } from "@decivino/validators";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { createWineReview, rebaseEdits } from "@/lib/wine-import/review";
import { requestConfirmation } from "@/stores/confirmation-store";
import { useCurrentUser } from "@/stores/session-store";
import { showToast } from "@/stores/toast-store";
import {
  getImportSession,
  restoreImportSessions,
  setImportSession,
  useWineImportStore,
  type ImportFile,
  type ImportSession,
  type ImportSource,
} from "@/stores/wine-import-store";

export type WineImport = {
  /** False until the stored sessions have been read. */
  isRestored: boolean;
  session: ImportSession | undefined;
  /** Without a file, it opens the file picker. */
  fileDraft: UseMutationResult<void, Error, ImportFile | undefined>;
  textDraft: UseMutationResult<void, Error, string>;
  /** Drafts the session's source again, and keeps the answers. */
  redraft: {
    isPending: boolean;
    error: Error | null;
    request: (changedColumns: ColumnAssignments) => void;
  };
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

/** A file's bytes are not restored with its session. */
function needsReopening(source: ImportSource): source is { name: string } {
  return source.name !== undefined && !source.bytes;
}

function getSourceBytes({ text, bytes }: ImportSource): ImportFile["bytes"] | undefined {
  return text === undefined ? bytes : new TextEncoder().encode(text);
}

export function useWineImport(venueId: string): WineImport {
  const { t } = useTranslation();
  const { backendClient, filePicker, haptics } = useAppRuntime();
  const { createDraft, applyReview } = backendClient.wineImport;
  const isFocused = useIsFocused();
  const userId = useCurrentUser()?.id;
  const isRestored = useWineImportStore((state) => state.userId === userId);
  const session = useWineImportStore((state) =>
    isRestored ? state.sessionsByVenueId[venueId] : undefined,
  );
  const pendingFile = useWineImportStore((state) => state.pendingFile);

  async function pickFile(): Promise<ImportFile | undefined> {
    const file = await filePicker.pickSpreadsheet();
    if (!file) return undefined;
    assertWithinSizeLimit(file.byteCount);
    return { name: file.name, bytes: await file.readBytes() };
  }

  async function startReview(source: ImportSource, bytes: ImportFile["bytes"]): Promise<void> {
    assertWithinSizeLimit(bytes.length);
    const draft = await createDraft(venueId, bytes);
    setImportSession(venueId, { source, draft, columns: {}, editsBySourceKey: {}, keptWines: {} });
  }

  const redraft = useMutation({
    async mutationFn(changedColumns: ColumnAssignments) {
      const previousSession = getImportSession(venueId);
      if (!previousSession) return;
      const { name } = previousSession.source;
      const source = needsReopening(previousSession.source)
        ? await pickFile()
        : previousSession.source;
      const bytes = source && getSourceBytes(source);
      if (!source || !bytes) return;
      if (source.name !== name)
        return showToast(t("wineImport.reopening.otherFile", { name: name ?? "" }));

      const columns = { ...previousSession.columns, ...changedColumns };
      const draft = await createDraft(venueId, bytes, {
        columns: formatColumnAssignments(columns),
      });
      const latestSession = getImportSession(venueId);
      if (latestSession?.source !== previousSession.source) return;
      const editsBySourceKey = rebaseEdits(latestSession, draft);
      setImportSession(venueId, { ...latestSession, source, draft, columns, editsBySourceKey });
    },
    meta: DRAFT_META,
  });

  function requestRedraft(changedColumns: ColumnAssignments): void {
    const source = getImportSession(venueId)?.source;
    if (!source || !needsReopening(source)) return redraft.mutate(changedColumns);
    requestConfirmation({
      title: t("wineImport.reopening.title"),
      message: t("wineImport.reopening.message", { name: source.name }),
      confirmLabel: t("wineImport.pickFile"),
      onConfirm: () => redraft.mutate(changedColumns),
    });
  }

  const publication = useMutation({
    async mutationFn(reviewedSession: ImportSession) {
      await applyReview(venueId, createWineReview(reviewedSession));
    },
    meta: { hasInlineError: true },
    onMutate: () => redraft.reset(),
    onError(error) {
      if (hasErrorCode(error, "edit_conflict")) requestRedraft({});
    },
    onSuccess() {
      setImportSession(venueId, undefined);
      haptics.playSuccess();
      showToast(t("wineImport.imported"));
    },
  });

  function resetReviewErrors(): void {
    redraft.reset();
    publication.reset();
  }

  const fileDraft = useMutation({
    async mutationFn(droppedFile: ImportFile | undefined) {
      const file = droppedFile ?? (await pickFile());
      if (file) await startReview(file, file.bytes);
    },
    meta: DRAFT_META,
    onMutate: resetReviewErrors,
  });

  const textDraft = useMutation({
    mutationFn: (text: string) => startReview({ text }, new TextEncoder().encode(text)),
    meta: DRAFT_META,
    onMutate() {
      fileDraft.reset();
      resetReviewErrors();
    },
  });

  useEffect(() => void restoreImportSessions(), [userId]);

  const draftFile = fileDraft.mutate;
  useEffect(() => {
    if (!pendingFile || !isFocused || !isRestored) return;
    useWineImportStore.setState({ pendingFile: undefined });
    draftFile(pendingFile);
  }, [pendingFile, isFocused, isRestored, draftFile]);

  return {
    isRestored,
    session,
    fileDraft,
    textDraft,
    redraft: { ...redraft, request: requestRedraft },
    publication,
  };
}
