import { getConfig, type ExpoConfig } from 'expo/config';
import path from 'node:path';

const projectRoot = path.join(__dirname, '..');
const { exp } = getConfig(projectRoot, {
  skipPlugins: true,
  isPublicConfig: true,
});

const config: ExpoConfig = {
  ...exp,
  // Native projects are generated from the root config, not from this one.
  plugins: [],
  android: { ...exp.android, adaptiveIcon: undefined },
  // Asset paths are relative to dev/.
  icon: `../${exp.icon}`,
  web: { ...exp.web, favicon: `../${exp.web?.favicon}` },
};

export default config;
