import { confirmDiscard } from "@/runtime/discard-confirmation";
import { listOpenSheets } from "@/stores/sheet-store";
import { discardUnsavedInput, useUnsavedInputStore } from "@/stores/unsaved-input-store";
import { useWineImportStore } from "@/stores/wine-import-store";

type HistoryEntry = { url: string; state: unknown };

/** The entry at which each unsaved input began, oldest first. */
let editedEntries: HistoryEntry[] = [];

export function hasUnsavedInput(): boolean {
  return editedEntries.length > 0;
}

/** Calls `exitScreen` at once, or after the user has agreed to lose unsaved input. */
export function confirmExit(exitScreen: () => void): void {
  if (!hasUnsavedInput()) return exitScreen();
  confirmDiscard(() => {
    discardUnsavedInput();
    exitScreen();
  });
}

/** Asks before Back, a reload or closing the tab loses input. Call it before the router starts. */
export function startExitGuard(): void {
  useUnsavedInputStore.subscribe(({ inputIds }) => {
    const currentEntry: HistoryEntry = { url: location.href, state: history.state };
    editedEntries = inputIds.map((_, index) => editedEntries[index] ?? currentEntry);
  });

  addEventListener("beforeunload", (event) => {
    // An import under review ends with its tab, and this event cannot tell closing from a reload.
    const hasImport = Object.keys(useWineImportStore.getState().sessionsByVenueId).length > 0;
    if (hasUnsavedInput() || hasImport) event.preventDefault();
  });

  addEventListener("popstate", (event) => {
    const editedEntry = editedEntries.at(-1);
    if (!editedEntry || editedEntry.url === location.href)
      return listOpenSheets().forEach((sheet) => sheet.dismiss());
    // A traversal cannot be cancelled. It is hidden from the router, and the entry is restored.
    event.stopImmediatePropagation();
    history.pushState(editedEntry.state, "", editedEntry.url);
    confirmExit(() => history.back());
  });
}
