const baseConfig = require("./jest.config");

module.exports = {
  projects: baseConfig.projects.map((project) => ({
    ...project,
    // The write cases do not depend on the platform.
    testMatch: [
      `<rootDir>/e2e/${project.preset === "jest-expo/ios" ? "{layout,writes}" : "layout"}/*.test.{ts,tsx}`,
    ],
    setupFiles: ["<rootDir>/e2e/layout/setup/production-react.ts", ...project.setupFiles],
    setupFilesAfterEnv: ["<rootDir>/e2e/layout/setup/scene-environment.ts"],
  })),
  globalSetup: "<rootDir>/e2e/layout/setup/start-test-host.mjs",
  globalTeardown: "<rootDir>/e2e/layout/setup/stop-test-host.mjs",
  testTimeout: 300_000,
};
