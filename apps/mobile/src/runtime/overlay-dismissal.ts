import { listOpenSheets } from "@/stores/sheet-store";
import { closeSignInPrompt, useSignInPromptStore } from "@/stores/sign-in-prompt-store";
import { confirmDiscard } from "./discard-confirmation";

/** Closes whatever covers the screens and calls `onDismissed`, unless the user keeps unsaved input. */
export function dismissOverlays(onDismissed: () => void): void {
  const sheets = listOpenSheets();

  function dismissAll(): void {
    for (const sheet of sheets) sheet.dismiss();
    onDismissed();
  }

  // Sign-in would also cover the question about unsaved input.
  if (useSignInPromptStore.getState().resolvers.length > 0) closeSignInPrompt();
  if (sheets.some((sheet) => sheet.hasUnsavedInput())) confirmDiscard(dismissAll);
  else dismissAll();
}
