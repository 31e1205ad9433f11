const { getDefaultConfig } = require('expo/metro-config');

/** Inline requires run a module at its first use, which keeps the way to Ringing short. */
exports.metroConfigFor = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
