const { getDefaultConfig } = require('expo/metro-config');

/** Expo's own config, with each module first run when it is used, so that launch runs only what Log needs. */
exports.withLazyModules = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
