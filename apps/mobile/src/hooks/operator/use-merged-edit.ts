import { hasErrorCode, isUnavailableError } from "@decivino/common";
import { useRef } from "react";

/**
 * Wraps an edit that the backend merges with its `previous…` values. An unanswered attempt may have
 * been stored, so a retry is first sent as an edit of that attempt, as `getPreviousValues` describes it.
 */
export function useMergedEdit<Changes extends object, Result>(
  sendChanges: (changes: Changes) => Promise<Result>,
  getPreviousValues: (attempt: Changes) => Changes,
): (changes: Changes) => Promise<Result> {
  const unansweredAttempts = useRef<Changes[]>([]);

  async function sendAttempt(changes: Changes): Promise<Result> {
    for (const attempt of unansweredAttempts.current) {
      await sendChanges({ ...changes, ...getPreviousValues(attempt) }).catch((error: unknown) => {
        if (!hasErrorCode(error, "edit_conflict")) throw error;
      });
    }
    unansweredAttempts.current = [];
    return sendChanges(changes);
  }

  return (changes) =>
    sendAttempt(changes).catch((error: unknown) => {
      if (isUnavailableError(error)) unansweredAttempts.current.push(changes);
      throw error;
    });
}
