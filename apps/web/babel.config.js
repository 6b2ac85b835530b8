module.exports = { extends: "@decivino/mobile/babel.config.js" };
