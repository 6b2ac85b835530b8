import type { Language } from "@decivino/validators";
import { appMessages as cs } from "./cs/app-messages";
import { appMessages as en } from "./en/app-messages";
import { appMessages as pl } from "./pl/app-messages";

export { translateReason } from "./translate-reason";

export type AppMessages = typeof en;

/** i18next resources for the phone app. A getter keeps an unused language out of its start. */
export const APP_RESOURCES = {
  cs: {
    get translation() {
      return cs;
    },
  },
  pl: {
    get translation() {
      return pl;
    },
  },
  en: {
    get translation() {
      return en;
    },
  },
} satisfies Record<Language, unknown>;
