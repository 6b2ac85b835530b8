const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// Mangling gives nearly all of the size reduction, and Terser's compression takes most of its time.
config.transformer.minifierConfig.compress = false;

module.exports = config;
