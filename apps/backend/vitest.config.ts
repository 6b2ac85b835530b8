import { defineProject } from "vitest/config";

export default defineProject({
  test: {
    name: "backend",
    include: ["src/tests/**/*.test.ts"],
    globalSetup: "src/tests/support/global-setup.ts",
    // No test replaces a module, so files can share one import of the app.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
