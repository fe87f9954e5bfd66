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
  // The root config's relative paths do not resolve from dev/.
  icon: `${projectRoot}/${exp.icon}`,
  web: { ...exp.web, favicon: `${projectRoot}/${exp.web?.favicon}` },
};

export default config;
