import { languageSchema, type Language } from "@decivino/validators";
import { getLocales } from "expo-localization";
import { z } from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { createPersistOptions } from "./persisted-store";

const preferencesSchema = z.object({
  language: languageSchema,
  hasCompletedOnboarding: z.boolean(),
});
type Preferences = z.output<typeof preferencesSchema>;

function getDeviceLanguage(): Language {
  const supportedLanguages = getLocales().flatMap(
    ({ languageCode }) => languageSchema.safeParse(languageCode).data ?? [],
  );
  return supportedLanguages[0] ?? "en";
}

export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({ language: getDeviceLanguage(), hasCompletedOnboarding: false }),
    createPersistOptions("preferences", preferencesSchema),
  ),
);

export function useLanguage(): Language {
  return usePreferencesStore((state) => state.language);
}

export function setLanguage(language: Language): void {
  usePreferencesStore.setState({ language });
}

export function completeOnboarding(): void {
  usePreferencesStore.setState({ hasCompletedOnboarding: true });
}
