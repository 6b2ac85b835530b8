import type { Language } from "@decivino/validators";
import { serverMessages as cs } from "./cs/server-messages";
import { serverMessages as en } from "./en/server-messages";
import { serverMessages as pl } from "./pl/server-messages";

export { translateReason } from "./translate-reason";

export type ServerMessages = typeof en;

/** i18next resources for e-mail, push notifications, public pages and spreadsheets. */
export const SERVER_RESOURCES = {
  cs: { translation: cs },
  pl: { translation: pl },
  en: { translation: en },
} satisfies Record<Language, unknown>;
