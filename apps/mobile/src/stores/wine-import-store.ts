import type { DraftRow } from "@decivino/validators";
import { create } from "zustand";
import type { ReviewRow, ReviewState } from "@/lib/wine-import/review";

/** `name` is `null` for pasted text. */
export type ImportSource = { name: string | null; bytes: Uint8Array<ArrayBuffer> };
export type ImportSession = ReviewState & { source: ImportSource };

type WineImportState = {
  sessionsByVenueId: Record<string, ImportSession | undefined>;
  /** A file from outside the import screen, which drafts it as soon as it is shown. */
  pendingFile: ImportSource | undefined;
  setPendingFile: (file: ImportSource | undefined) => void;
};

/** Outlives the import screen, so that leaving it loses no answer. */
export const useWineImportStore = create<WineImportState>((set) => ({
  sessionsByVenueId: {},
  pendingFile: undefined,
  setPendingFile: (pendingFile) => set({ pendingFile }),
}));

export function getImportSession(venueId: string): ImportSession | undefined {
  return useWineImportStore.getState().sessionsByVenueId[venueId];
}

export function setImportSession(venueId: string, session: ImportSession | undefined): void {
  useWineImportStore.setState((state) => ({
    sessionsByVenueId: { ...state.sessionsByVenueId, [venueId]: session },
  }));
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
