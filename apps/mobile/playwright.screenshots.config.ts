import { LANGUAGES } from "@decivino/validators";
import { defineConfig } from "@playwright/test";
import baseConfig from "./playwright.config";

export default defineConfig({
  ...baseConfig,
  testDir: "e2e/screenshots",
  timeout: 600_000,
  // Without a location, the map opens on the capital of the locale's region.
  use: { ...baseConfig.use, locale: "en-CZ" },
  projects: [
    ...LANGUAGES.map((language) => ({
      name: language,
      testMatch: "scenes.capture.ts",
      use: { language },
    })),
    { name: "docs", testMatch: "docs.capture.ts", use: { deviceScaleFactor: 2 } },
  ],
});
