import { create } from "zustand";

type Sheet = { id: string; hasUnsavedInput: () => boolean; dismiss: () => void };

/** In stacking order. */
const useSheetStore = create<{ sheets: Sheet[] }>(() => ({ sheets: [] }));

/** Returns the function that removes the sheet from the stack. */
export function pushSheet(sheet: Sheet): () => void {
  useSheetStore.setState(({ sheets }) => ({ sheets: [...sheets, sheet] }));
  return () =>
    useSheetStore.setState(({ sheets }) => ({
      sheets: sheets.filter(({ id }) => id !== sheet.id),
    }));
}

export function listOpenSheets(): Sheet[] {
  return useSheetStore.getState().sheets;
}

export function useTopSheetId(): string | undefined {
  return useSheetStore(({ sheets }) => sheets.at(-1)?.id);
}
