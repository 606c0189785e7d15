const { createMetroConfig } = require('./metro.shared.config');

module.exports = createMetroConfig(__dirname);
