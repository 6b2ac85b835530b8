import { defineProject } from "vitest/config";

export default defineProject({
  test: {
    name: "backend",
    include: ["src/tests/**/*.test.ts"],
    globalSetup: "src/tests/support/global-setup.ts",
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
