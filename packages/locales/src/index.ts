import type { Language } from "@decivino/validators";
import { appMessages as cs } from "./cs/app-messages";
import { appMessages as en } from "./en/app-messages";
import { appMessages as pl } from "./pl/app-messages";

export { translateReason } from "./translate-reason";

export type AppMessages = typeof en;

/** i18next resources for the phone app. */
export const APP_RESOURCES = {
  cs: { translation: cs },
  pl: { translation: pl },
  en: { translation: en },
} satisfies Record<Language, unknown>;
