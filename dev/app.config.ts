import { getConfig, type ExpoConfig } from 'expo/config';
import path from 'node:path';

const root = path.join(__dirname, '..');
const { exp } = getConfig(root, { skipPlugins: true, isPublicConfig: true });

// Native projects are generated from the root, so no plugin needs to run here.
const config: ExpoConfig = { ...exp, plugins: [] };

export default config;
