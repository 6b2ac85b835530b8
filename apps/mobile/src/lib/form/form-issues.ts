import type { AppMessages } from "@decivino/locales";

type FormIssueReason = keyof AppMessages["validation"]["reason"];
type FormIssue = { code: "custom"; message: string; params: { reason: FormIssueReason } };

/** Creates an issue for a rule that only a form has. `reason` selects the text that the user sees. */
export function createFormIssue(reason: FormIssueReason, message: string): FormIssue {
  return { code: "custom", message, params: { reason } };
}
