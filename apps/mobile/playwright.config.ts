import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { findChromium } from "./e2e/support/find-chromium";

/** One process serves the backends of all workers. */
const MAX_WORKER_COUNT = 3;

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  // A development bundle has no lazy imports.
  testIgnore: process.env.PREVIEW_URL ? "startup.spec.ts" : [],
  fullyParallel: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  retries: 0,
  timeout: 90_000,
  // Longer than the app's request timeout, so that an assertion can await its effect.
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Prague",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: "node --import tsx dev/scripts/start-test-host.ts",
    cwd: "../..",
    // Playwright stores the named group in the environment as TEST_HOST_URL.
    wait: { stdout: /Test host: (?<test_host_url>\S+)/ },
    timeout: 600_000,
    gracefulShutdown: { signal: "SIGTERM", timeout: 30_000 },
  },
});
