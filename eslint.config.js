import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescriptEslint from "typescript-eslint";

const TEST_FILES = ["**/tests/**", "**/__tests__/**", "**/e2e/**", "apps/*/playwright*.config.ts"];

const PHONE_ONLY_MODULES = [
  "@react-native-community/netinfo",
  "@sentry/react-native",
  "expo-calendar",
  "expo-document-picker",
  "expo-file-system",
  "expo-haptics",
  "expo-image-manipulator",
  "expo-image-picker",
  "expo-location",
  "expo-notifications",
  "expo-sharing",
  "react-native-maps",
];

/** Each takes an untyped icon name, or draws from the icon font, which the app does not bundle. */
const PAPER_ICON_COMPONENTS = [
  "Appbar",
  "Checkbox",
  "Chip",
  "DataTable",
  "FAB",
  "Icon",
  "IconButton",
  "List",
  "RadioButton",
  "Searchbar",
];

const BUILT_INS_ABSENT_FROM_HERMES = [
  ...["RelativeTimeFormat", "DisplayNames", "Segmenter", "ListFormat"].map((property) => ({
    object: "Intl",
    property,
  })),
  ...["Object", "Map"].map((object) => ({ object, property: "groupBy" })),
  ...["toSorted", "formatRange", "throwIfAborted"].map((property) => ({ property })),
];

/** Under each base directory, no layer imports one that is listed before it. */
const LAYERS = [
  [".", ["dev", "apps", "packages"]],
  [
    "apps/backend/src",
    ["routes", "middleware", "http", "controllers", "data-store", "repositories", "database"],
  ],
  ["apps/mobile/src", ["app", "components", "hooks", "runtime", "stores", "lib"]],
  [
    "apps/mobile/src/components/kit",
    ["form", "sheets", "layout", "status", "controls", "primitives"],
  ],
];

function createLayerZones([baseDirectory, layers]) {
  const paths = layers.map((layer) => `${baseDirectory}/${layer}`);
  return paths.slice(1).map((target, index) => ({ target, from: paths.slice(0, index + 1) }));
}

export default defineConfig(
  globalIgnores([
    "**/dist",
    "**/.expo",
    "**/.cache",
    "**/test-results",
    "**/expo-env.d.ts",
    "apps/mobile/{ios,android}",
  ]),
  expoConfig,
  {
    settings: {
      "import/cache": { lifetime: 600 },
      "import/resolver": {
        typescript: {
          project: ["tsconfig.json", "apps/*/tsconfig.json", "dev/preview/tsconfig.json"],
          noWarnOnMultipleProjects: true,
        },
      },
    },
    rules: {
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "prefer-const": "error",
      // The compiler and the test runners report these without parsing every dependency again.
      "import/default": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      // The rules that need types are in .oxlintrc.jsonc.
      ...typescriptEslint.configs.recommended.at(-1).rules,
      "@typescript-eslint/consistent-type-definitions": ["error", "type"],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "import/no-restricted-paths": [
        "error",
        {
          basePath: import.meta.dirname,
          zones: [
            ...LAYERS.flatMap(createLayerZones),
            {
              target: "apps/mobile/src/components/kit",
              from: "apps/mobile/src/components",
              except: ["kit"],
            },
            { target: "apps/web", from: "apps/backend" },
            { target: "apps/mobile", from: ["apps/backend", "apps/web"] },
            { target: "apps/backend", from: ["apps/mobile", "apps/web"] },
          ],
        },
      ],
    },
  },
  {
    files: ["apps/mobile/src/**", "packages/*/src/**"],
    ignores: TEST_FILES,
    rules: {
      "no-console": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector: "JSXOpeningElement[name.name=/Text$/] > JSXAttribute[name.name='aria-live']",
          message: "React Native ignores aria-live on Text. Put it on a View.",
        },
      ],
      "no-restricted-properties": [
        "error",
        ...BUILT_INS_ABSENT_FROM_HERMES.map((builtIn) => ({
          ...builtIn,
          message: "Hermes does not implement it.",
        })),
      ],
    },
  },
  {
    files: ["apps/mobile/src/**"],
    ignores: [...TEST_FILES, "apps/mobile/src/device/native/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: [
            ...PHONE_ONLY_MODULES.map((name) => ({ name, message: "Use DeviceServices." })),
            {
              name: "react-native",
              importNames: ["Alert", "Linking", "Share"],
              message: "Use DeviceServices or a Paper dialog.",
            },
            {
              name: "react-native-paper",
              importNames: PAPER_ICON_COMPONENTS,
              message: "Use the app's Icon, or a component that is built on it.",
            },
          ],
        },
      ],
    },
  },
  {
    // React Compiler silently skips a function that breaks one of these rules.
    files: ["apps/mobile/src/**"],
    ignores: TEST_FILES,
    rules: {
      "react-hooks/invariant": "error",
      "react-hooks/rule-suppression": "error",
      "react-hooks/todo": "error",
    },
  },
  {
    // Public pages use hono/jsx, which takes HTML attribute names and needs no keys.
    files: ["apps/backend/**"],
    rules: { "react/jsx-key": "off", "react/no-unknown-property": "off" },
  },
);
