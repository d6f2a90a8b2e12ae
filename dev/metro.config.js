const path = require('node:path');

const createMetroConfig = require('../createMetroConfig');

const config = createMetroConfig(__dirname);
config.watchFolders = [path.join(__dirname, '..')];
// The browser build of expo-sqlite loads SQLite as a WebAssembly asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
