import type { Language } from "@decivino/validators";
import { moderation as csModeration } from "./cs/moderation";
import { reasons as csReasons } from "./cs/reasons";
import { moderation as enModeration } from "./en/moderation";
import { reasons as enReasons } from "./en/reasons";
import { moderation as plModeration } from "./pl/moderation";
import { reasons as plReasons } from "./pl/reasons";

const REASONS_BY_LANGUAGE: Record<Language, Record<string, string>> = {
  cs: { ...csModeration.reason, ...csReasons },
  pl: { ...plModeration.reason, ...plReasons },
  en: { ...enModeration.reason, ...enReasons },
};

/** Translates a ready-made reason from any language. Other text is returned as it was written. */
export function translateReason(reason: string, language: Language): string {
  const [key = ""] =
    Object.values(REASONS_BY_LANGUAGE)
      .flatMap((reasons) => Object.entries(reasons))
      .find(([, text]) => text === reason) ?? [];
  return REASONS_BY_LANGUAGE[language][key] ?? reason;
}
