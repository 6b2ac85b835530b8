import { i18n } from "@/runtime/i18n";

const FOCUSABLE_SELECTOR =
  ':is(a[href], button, input, select, textarea, [tabindex]):not(:disabled, [tabindex="-1"])';
const TOGGLE_SELECTOR = "[role=checkbox], [role=radio], [role=switch], [role=tab]";

function findTopDialog(): HTMLElement | undefined {
  return [...document.querySelectorAll<HTMLElement>("[role=dialog]:not([inert] *)")].at(-1);
}

function keepFocusInDialog(event: KeyboardEvent, dialog: HTMLElement): void {
  const controls = [...dialog.querySelectorAll<HTMLElement>(FOCUSABLE_SELECTOR)];
  if (event.shiftKey) controls.reverse();
  if (controls.slice(0, -1).some((control) => control === document.activeElement)) return;
  event.preventDefault();
  controls[0]?.focus();
}

function handleKeyDown(event: KeyboardEvent): void {
  const { key, target } = event;
  const dialog = findTopDialog();
  if (dialog && key === "Tab") keepFocusInDialog(event, dialog);
  if (dialog && key === "Escape")
    dialog.querySelector<HTMLElement>(`[aria-label="${i18n.t("common.close")}"]`)?.click();
  if (key === " " && target instanceof HTMLElement && target.matches(TOGGLE_SELECTOR)) {
    event.preventDefault();
    target.click();
  }
}

/** Moves the focus into each dialog that opens, and back to its opener when it closes. */
function trackDialogFocus(): void {
  const openersByDialog = new Map<HTMLElement, HTMLElement | undefined>();
  let lastTarget: HTMLElement | undefined;

  // A dialog's `autoFocus` field takes the focus before the observer runs.
  for (const type of ["click", "keydown", "popstate"]) {
    addEventListener(type, () => (lastTarget = document.activeElement as HTMLElement), true);
  }
  new MutationObserver(() => {
    for (const [dialog, opener] of openersByDialog) {
      if (dialog.isConnected) continue;
      openersByDialog.delete(dialog);
      opener?.focus();
    }
    const dialog = findTopDialog();
    if (!dialog || openersByDialog.has(dialog)) return;
    openersByDialog.set(dialog, lastTarget);
    dialog.tabIndex = -1;
    if (!dialog.contains(document.activeElement)) dialog.focus();
  }).observe(document.body, { childList: true, subtree: true });
}

/** Adds the keyboard behaviour of ARIA dialogs and toggles, which React Native for Web omits. */
export function startKeyboardSupport(): void {
  // Text inputs stop the propagation of key events, so the listener captures them.
  addEventListener("keydown", handleKeyDown, true);
  trackDialogFocus();
}
