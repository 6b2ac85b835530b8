import { defineConfig } from "vitest/config";

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  test: {
    include: ["tests/**/*.test.ts"],
    globalSetup: "tests/support/global-setup.ts",
    isolate: false,
    // Each running test holds 11 database connections.
    maxWorkers: 1,
    maxConcurrency: 3,
    // Only the verbose reporter prints the figures that passing tests annotate.
    reporters: mode === "long" ? "verbose" : "default",
    testTimeout: mode === "long" ? 600_000 : 120_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 60_000 } },
  },
}));
