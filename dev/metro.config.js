const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const tsx = require("tsx/cjs/api");

const { addPreviewRoutes } = tsx.require("./server/addPreviewRoutes.ts", __filename);
const { buildSandbox } = tsx.require("../scripts/buildSandbox.ts", __filename);

buildSandbox();

const config = getDefaultConfig(__dirname);
// Without the repository root in watchFolders, Metro never serves edits to src/.
// It cannot serve a lazy bundle from there either, so the dev script sets EXPO_NO_METRO_LAZY.
config.watchFolders = [path.resolve(__dirname, "..")];
config.server.enhanceMiddleware = addPreviewRoutes;

module.exports = config;
