const { createMetroConfig } = require('../metro.shared.config');

const config = createMetroConfig(__dirname);
config.resolver.assetExts.push('wasm');

module.exports = config;
