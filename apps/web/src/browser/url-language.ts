import { languageSchema } from "@decivino/validators";
import { setLanguage, usePreferencesStore } from "@/stores/preferences-store";

/** The public pages pass on the language that the reader selected, as `?lang=`. */
export function applyUrlLanguage(): void {
  const { data: language } = languageSchema.safeParse(
    new URLSearchParams(location.search).get("lang"),
  );
  if (language) usePreferencesStore.persist.onFinishHydration(() => setLanguage(language));
}
