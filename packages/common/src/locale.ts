import type { Language } from "@decivino/validators";

export const LOCALE_BY_LANGUAGE: Record<Language, string> = {
  cs: "cs-CZ",
  pl: "pl-PL",
  en: "en-GB",
};
