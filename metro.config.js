const { getDefaultConfig } = require("expo/metro-config");
const tsx = require("tsx/cjs/api");

// Every development, export and release build loads this file, so the generated assets always exist and are current.
tsx.require("./scripts/buildSandbox.ts", __filename).buildSandbox();

module.exports = getDefaultConfig(__dirname);
