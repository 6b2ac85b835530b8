import { SERVER_RESOURCES, type ServerMessages } from "@decivino/locales/server";
import type { Language } from "@decivino/validators";
import { createInstance, type TFunction } from "i18next";

declare module "i18next" {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- declaration merging requires an interface
  interface CustomTypeOptions {
    resources: { translation: ServerMessages };
  }
}

const i18n = createInstance();
// With inline resources and initAsync off, initialization completes before init returns.
void i18n.init({
  resources: SERVER_RESOURCES,
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // Messages are plain text; hono/jsx escapes them where they become HTML.
  interpolation: { escapeValue: false },
});

export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}
