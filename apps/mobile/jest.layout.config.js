const baseConfig = require("./jest.config");

module.exports = {
  projects: baseConfig.projects.map((project) => ({
    ...project,
    testMatch: ["<rootDir>/e2e/layout/*.test.{ts,tsx}"],
    setupFiles: ["<rootDir>/e2e/layout/setup/production-react.ts", ...project.setupFiles],
    setupFilesAfterEnv: ["<rootDir>/e2e/layout/setup/scene-environment.ts"],
  })),
  globalSetup: "<rootDir>/e2e/layout/setup/start-test-host.mjs",
  globalTeardown: "<rootDir>/e2e/layout/setup/stop-test-host.mjs",
  testTimeout: 300_000,
};
