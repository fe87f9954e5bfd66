const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const rootConfig = require('../metro.config');

const config = getDefaultConfig(module.path);
config.transformer.getTransformOptions =
  rootConfig.transformer.getTransformOptions;

// The app's source is outside this project, and fast refresh must see it.
config.watchFolders = [path.join(module.path, '..')];

module.exports = config;
