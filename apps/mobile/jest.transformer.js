const { createTransformer } = require("babel-jest");

const outputsByInput = new Map();

/** Outside production, the preset inlines only `process.env.EXPO_OS`, so platforms share the rest. */
exports.createTransformer = ({ platform }) => {
  const transformer = createTransformer({
    presets: [["babel-preset-expo", { disableDeepImportWarnings: true }]],
    caller: { name: "metro", bundler: "jest", engine: "hermes", platform },
  });
  return {
    ...transformer,
    process(source, filePath, options) {
      const input = [source.includes("EXPO_OS") && platform, filePath, source].join();
      if (!outputsByInput.has(input))
        outputsByInput.set(input, transformer.process(source, filePath, options));
      return outputsByInput.get(input);
    },
  };
};
