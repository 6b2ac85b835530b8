import { i18n } from "@/runtime/i18n";
import { showToast } from "@/stores/toast-store";

/** Shows `successMessage` in a toast, or says that the browser refused. */
export async function copyText(text: string, successMessage: string): Promise<void> {
  try {
    await navigator.clipboard.writeText(text);
    showToast(successMessage);
  } catch {
    showToast(i18n.t("browser.copyFailed"));
  }
}
