import { create } from "zustand";

/** In stacking order. */
const useSheetStore = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

/** Returns the function that removes the sheet from the stack. */
export function pushSheet(sheetId: string): () => void {
  useSheetStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
  return () =>
    useSheetStore.setState(({ sheetIds }) => ({
      sheetIds: sheetIds.filter((id) => id !== sheetId),
    }));
}

export function useTopSheetId(): string | undefined {
  return useSheetStore(({ sheetIds }) => sheetIds.at(-1));
}
