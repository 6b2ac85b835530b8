import { defineProject } from "vitest/config";

export default defineProject(({ mode }) => ({
  root: import.meta.dirname,
  test: {
    name: "faults",
    include: ["tests/**/*.test.ts"],
    globalSetup: "tests/support/global-setup.ts",
    isolate: false,
    testTimeout: mode === "long" ? 600_000 : 120_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 60_000 } },
  },
}));
