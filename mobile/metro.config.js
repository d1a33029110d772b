// Expo's bundler settings, plus what the web app needs.
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser's QR decoder is served with the app.
config.resolver.assetExts.push('wasm');

module.exports = config;
