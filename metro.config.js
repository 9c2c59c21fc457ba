const { getDefaultConfig } = require("expo/metro-config");
const tsx = require("tsx/cjs/api");

// Every development, export and release build loads this file, so the generated assets always exist and are current.
tsx.require("./scripts/buildSandbox.ts", __filename).buildSandbox();

const config = getDefaultConfig(__dirname);
// With inlineRequires a module runs on first use, so the PDF, font and Office libraries add nothing to the launch time.
config.transformer.getTransformOptions = async () => ({
	transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
