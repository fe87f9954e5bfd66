const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);

// Inline requires evaluate each module on first use, so that a launch skips
// the sheet, the reorderable list and Reanimated.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
