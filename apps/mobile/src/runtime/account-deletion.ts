import { MILLISECONDS_PER_DAY, type BackendClient } from "@decivino/common";
import type { QueryClient } from "@tanstack/react-query";
import { RATINGS_KEY_PREFIX } from "@/runtime/query-cache/persisted-queries";
import { endSession, recordDeletionRequest, useSessionStore } from "@/stores/session-store";
import { showToast } from "@/stores/toast-store";
import { i18n } from "./i18n";

/** Shorter than a session's idle timeout, the other cause of a 401. */
const DELETION_WINDOW_MS = 60 * MILLISECONDS_PER_DAY;

/** While true, a 401 means that the account is deleted, although the response may have been lost. */
export function isDeletionRequested(): boolean {
  const { deletionRequestedAtMs } = useSessionStore.getState();
  return deletionRequestedAtMs !== null && Date.now() - deletionRequestedAtMs < DELETION_WINDOW_MS;
}

export function finishAccountDeletion(queryClient: QueryClient): void {
  endSession();
  void queryClient.resetQueries({ queryKey: RATINGS_KEY_PREFIX });
  void queryClient.invalidateQueries();
  showToast(i18n.t("profile.deletion.done"));
}

export async function requestAccountDeletion({ account }: BackendClient): Promise<void> {
  // A session that has already expired must prompt for sign-in, not count as a deletion.
  await account.getUser();
  recordDeletionRequest();
  await account.deleteAccount();
}
