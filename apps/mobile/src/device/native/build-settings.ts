import Constants from "expo-constants";
import { z } from "zod";

const buildSettingsSchema = z.object({
  backendUrl: z.string("EXPO_PUBLIC_BACKEND_URL was not set when app.config.ts was evaluated"),
  hasAndroidMapsKey: z.boolean(),
  release: z.string(),
  sentryDsn: z.string().optional(),
});

/** The values that app.config.ts embeds in a build. */
export type BuildSettings = z.output<typeof buildSettingsSchema>;

export function readBuildSettings(): BuildSettings {
  return buildSettingsSchema.parse(Constants.expoConfig?.extra);
}
