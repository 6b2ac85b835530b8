/** Each lazy import adds two functions to the bytecode, so modules that are always used stay eager. */
const LAZY_SPECIFIER_PATTERNS = [
  // Components, except those imported from the kit.
  /^(\.|@\/components\/(?!kit\/)).*\/[A-Z]\w+$/,
  // Schemas, endpoints, texts and state that a guest does not use.
  /^(\.|@\/).*(admin|operator|team|-import)/,
];

/** Evaluates a matching module when one of its exports is first read. */
const lazyImportsPlugin = [
  "@babel/plugin-transform-modules-commonjs",
  { lazy: (specifier) => LAZY_SPECIFIER_PATTERNS.some((pattern) => pattern.test(specifier)) },
];

module.exports = {
  presets: ["babel-preset-expo"],
  env: { production: { plugins: ["react-native-paper/babel"] } },
  overrides: [
    {
      // Expo computes its cache key without a filename, which a regular expression rejects.
      exclude: (filename) => filename?.includes("node_modules"),
      env: { production: { plugins: [lazyImportsPlugin] } },
    },
  ],
};
