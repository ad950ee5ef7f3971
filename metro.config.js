const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser preview loads SQLite and CanvasKit as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
