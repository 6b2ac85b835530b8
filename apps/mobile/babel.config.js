/** Each lazy import adds two functions to the bytecode, so modules that are always used stay eager. */
const LAZY_SPECIFIER_PATTERNS = [
  // Components, except the kit's that are not sheets.
  /^(\.|@\/components\/(?!kit\/(?!sheets))).*\/[A-Z]\w+$/,
  // Schemas, endpoints, texts and state that a guest does not use.
  /^(\.|@\/).*(admin|operator|team|-import)/,
  // Each language and each icon.
  /\/app-messages$|^@iconify-icons\//,
  // Libraries that the first frame does not use.
  /^react-native-(reanimated|gesture-handler|maps)$/,
  /^expo-(calendar|crypto|document-picker|file-system|haptics|image-\w+|sharing)$/,
];

/** In production, evaluates a module that `isLazy` accepts when one of its exports is first read. */
function createLazyImportOptions(isLazy) {
  return {
    env: {
      production: { plugins: [["@babel/plugin-transform-modules-commonjs", { lazy: isLazy }]] },
    },
  };
}

// Expo computes its cache key without a filename, which a regular expression in an override rejects.
module.exports = {
  presets: ["babel-preset-expo"],
  env: { production: { plugins: ["react-native-paper/babel"] } },
  overrides: [
    {
      exclude: (filename) => filename?.includes("node_modules"),
      ...createLazyImportOptions((specifier) =>
        LAZY_SPECIFIER_PATTERNS.some((pattern) => pattern.test(specifier)),
      ),
    },
    {
      // Zod declares no side effects, and leaves its unused locales to tree shaking, which is off.
      include: (filename) => /node_modules.zod\b/.test(filename),
      ...createLazyImportOptions(() => true),
    },
  ],
};
