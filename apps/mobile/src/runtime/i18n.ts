// Hermes has no Intl.PluralRules; without it i18next applies English plurals to Czech and Polish.
import "intl-pluralrules";
import { APP_RESOURCES, type AppMessages } from "@decivino/locales";
import { createInstance } from "i18next";
import { usePreferencesStore } from "@/stores/preferences-store";

declare module "i18next" {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- only an interface merges
  interface CustomTypeOptions {
    resources: { translation: AppMessages };
  }
}

export const i18n = createInstance({
  resources: APP_RESOURCES,
  lng: usePreferencesStore.getState().language,
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});
void i18n.init();

usePreferencesStore.subscribe(({ language }) => void i18n.changeLanguage(language));
