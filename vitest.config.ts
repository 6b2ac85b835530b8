import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    projects: [
      { test: { name: "packages", include: ["packages/*/src/__tests__/**/*.test.ts"] } },
      "{apps,dev}/*/vitest.config.ts",
    ],
  },
});
