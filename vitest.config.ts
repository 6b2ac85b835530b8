import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    projects: [
      { test: { name: "packages", include: ["packages/*/src/__tests__/**/*.test.ts"] } },
      { test: { name: "web", include: ["apps/web/tests/*.test.ts"] } },
      "{apps,dev}/*/vitest.config.ts",
    ],
  },
});
