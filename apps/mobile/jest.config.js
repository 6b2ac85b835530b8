/** Prefixes of packages that publish only JSX, Flow or ES modules. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  "@expo",
  "@iconify-icons",
  "@react-native",
  "@sentry",
  "@shopify/flash-list",
  "color",
  "expo",
  "kdbush",
  "react-native",
  "standard-navigation",
  "supercluster",
];

/** Android repeats only the tests of native adapters, components and whole screens. */
const TEST_PATTERNS_BY_PLATFORM = {
  ios: ["**/*.test.{ts,tsx}"],
  android: ["native/*.test.{ts,tsx}", "{*,*/[A-Z]*,runtime/root-layout}.test.tsx"],
};

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: TEST_PATTERNS_BY_PLATFORM[platform].map(
      (pattern) => `<rootDir>/src/__tests__/${pattern}`,
    ),
    transform: { "\\.[jt]sx?$": ["<rootDir>/jest.transformer.js", { platform }] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join("|")})`],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "<rootDir>/src/__tests__/setup/native-module-mocks.ts",
      "<rootDir>/src/__tests__/setup/hermes-built-ins.ts",
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  // Each further worker would transform the same modules again.
  maxWorkers: 1,
  // React Native loads modules lazily, so the first render on a cold cache includes their transform.
  testTimeout: 120_000,
};
