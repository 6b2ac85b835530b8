import type { Language } from "@decivino/validators";

export const LOCALE_BY_LANGUAGE: Record<Language, string> = {
  cs: "cs-CZ",
  pl: "pl-PL",
  en: "en-GB",
};

export const NATIVE_NAME_BY_LANGUAGE: Record<Language, string> = {
  cs: "Čeština",
  pl: "Polski",
  en: "English",
};
