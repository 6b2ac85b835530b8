import { defineProject } from "vitest/config";

export default defineProject({
  test: {
    name: "dev-server",
    include: ["src/tests/**/*.test.ts"],
    // Seeding renders and encodes every cover picture.
    hookTimeout: 120_000,
  },
});
