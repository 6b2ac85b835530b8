import type { DraftRow } from "@decivino/validators";
import { z } from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { reviewStateSchema, type ReviewRow, type ReviewState } from "@/lib/wine-import/review";
import { createPersistOptions } from "./persisted-store";
import { useSessionStore } from "./session-store";

/** Android's AsyncStorage holds 6 MB, of which the query cache takes up to 4. */
const MAX_STORED_BYTES = 1_500_000;

export type ImportFile = { name: string; bytes: Uint8Array<ArrayBuffer> };
/** A file's `name` and `bytes`, or pasted `text`. A restored session has no `bytes`, which can take 15 MB. */
export type ImportSource = Partial<ImportFile> & { text?: string };
export type ImportSession = ReviewState & { source: ImportSource };

const storedImportsSchema = z.object({
  userId: z.string().optional(),
  sessionsByVenueId: z.record(
    z.string(),
    reviewStateSchema.extend({
      source: z.object({ name: z.string(), text: z.string() }).partial(),
    }),
  ),
});
type StoredImports = z.output<typeof storedImportsSchema>;

type WineImportState = {
  /** The user whose stored sessions have been restored. */
  userId?: string;
  /** The most recently changed session is first. */
  sessionsByVenueId: Record<string, ImportSession>;
  /** A file from outside the import screen, which drafts it as soon as it is shown. */
  pendingFile?: ImportFile;
};

/** Omits every file's bytes, and each session that would exceed `MAX_STORED_BYTES`. */
function selectStoredState({ userId, sessionsByVenueId }: WineImportState): StoredImports {
  const storedSessions: StoredImports["sessionsByVenueId"] = {};
  let freeByteCount = MAX_STORED_BYTES;
  for (const [venueId, { source, ...review }] of Object.entries(sessionsByVenueId)) {
    const session = { ...review, source: { name: source.name, text: source.text } };
    const byteCount = new TextEncoder().encode(JSON.stringify(session)).length;
    if (byteCount > freeByteCount) continue;
    storedSessions[venueId] = session;
    freeByteCount -= byteCount;
  }
  return { userId, sessionsByVenueId: storedSessions };
}

/** Outlives the import screen and the app's process, so that no answer is lost with either. */
export const useWineImportStore = create<WineImportState>()(
  persist(
    (): WineImportState => ({ userId: undefined, sessionsByVenueId: {}, pendingFile: undefined }),
    {
      ...createPersistOptions<WineImportState, StoredImports>("wine-import", storedImportsSchema),
      partialize: selectStoredState,
    },
  ),
);

/** Hydrates the store once for each sign-in, so that the app's start does not have to. */
export async function restoreImportSessions(): Promise<void> {
  if (useWineImportStore.getState().userId !== undefined) return;
  await useWineImportStore.persist.rehydrate();
  const userId = useSessionStore.getState().session?.user.id;
  // Sessions stay in storage when the app is closed while their user's sign-in is expired.
  if (useWineImportStore.getState().userId !== userId)
    useWineImportStore.setState({ userId, sessionsByVenueId: {} });
}

export function getImportSession(venueId: string): ImportSession | undefined {
  return useWineImportStore.getState().sessionsByVenueId[venueId];
}

export function setImportSession(venueId: string, session: ImportSession | undefined): void {
  const { [venueId]: previousSession, ...otherSessions } =
    useWineImportStore.getState().sessionsByVenueId;
  useWineImportStore.setState({
    sessionsByVenueId: session ? { [venueId]: session, ...otherSessions } : otherSessions,
  });
}

/** Changes `rows`, and closes their questions about `answeredFields`. */
export function editDraftRows(
  venueId: string,
  rows: ReviewRow[],
  answeredFields: string[],
  getValues: (row: ReviewRow) => Partial<DraftRow>,
): void {
  const session = getImportSession(venueId);
  if (!session) return;
  const editsBySourceKey = { ...session.editsBySourceKey };
  for (const row of rows) {
    const edit = editsBySourceKey[row.sourceKey];
    editsBySourceKey[row.sourceKey] = {
      values: { ...edit?.values, ...getValues(row) },
      answeredFields: [...(edit?.answeredFields ?? []), ...answeredFields],
    };
  }
  setImportSession(venueId, { ...session, editsBySourceKey });
}

export function setWinesKept(venueId: string, wineIds: string[], isKept: boolean): void {
  const session = getImportSession(venueId);
  if (!session) return;
  const keptWines = {
    ...session.keptWines,
    ...Object.fromEntries(wineIds.map((id) => [id, isKept])),
  };
  setImportSession(venueId, { ...session, keptWines });
}
