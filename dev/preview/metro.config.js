const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Lets Metro serve canvaskit.wasm, which the chart needs in a browser, from its installed package.
config.resolver.assetExts.push('wasm');

module.exports = config;
