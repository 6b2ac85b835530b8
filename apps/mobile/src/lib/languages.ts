import { NATIVE_NAME_BY_LANGUAGE } from "@decivino/common";
import { LANGUAGES } from "@decivino/validators";

export const LANGUAGE_CHOICES = LANGUAGES.map((value) => ({
  value,
  label: NATIVE_NAME_BY_LANGUAGE[value],
}));
