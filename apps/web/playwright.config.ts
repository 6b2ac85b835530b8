import { defineConfig } from "@playwright/test";
import mobileConfig from "../mobile/playwright.config";

const webServer = mobileConfig.webServer as { command: string };

export default defineConfig({
  ...mobileConfig,
  use: { ...mobileConfig.use, viewport: { width: 1280, height: 800 } },
  webServer: { ...webServer, command: `${webServer.command} --backends-only` },
});
