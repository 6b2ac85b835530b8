import { LANGUAGES, type Language } from "@decivino/validators";

export const NATIVE_NAME_BY_LANGUAGE: Record<Language, string> = {
  cs: "Čeština",
  pl: "Polski",
  en: "English",
};

export const LANGUAGE_CHOICES = LANGUAGES.map((value) => ({
  value,
  label: NATIVE_NAME_BY_LANGUAGE[value],
}));
