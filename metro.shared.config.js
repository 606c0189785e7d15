const { getDefaultConfig } = require('expo/metro-config');

/** The app (repository root) and the development entry point (dev/) are two Expo project roots. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  // The default is one worker on two cores.
  config.maxWorkers = Math.max(config.maxWorkers, 2);
  config.resolver.assetExts.push('pack');
  // Inline requires defer each module until its first use, so start-up evaluates only Home's code.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
