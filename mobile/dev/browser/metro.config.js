const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Serves the CanvasKit and sql.js binaries from node_modules.
config.resolver.assetExts.push('wasm');

module.exports = config;
