import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    projects: [
      { test: { name: "packages", include: ["packages/*/src/__tests__/**/*.test.ts"] } },
      { test: { name: "web", include: ["apps/web/tests/*.test.ts"] } },
      "{apps/backend,dev/server}/vitest.config.ts",
    ],
    // The stages of `npm test` share PostgreSQL's default limit of 100 connections.
    maxWorkers: 2,
  },
});
