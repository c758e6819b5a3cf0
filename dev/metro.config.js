const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.dirname(__dirname)];
// CanvasKit and expo-sqlite load WebAssembly files.
config.resolver.assetExts.push('wasm');

module.exports = config;
