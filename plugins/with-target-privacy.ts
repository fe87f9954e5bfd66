import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import plist from '@expo/plist';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

const manifest = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: [
    {
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
    },
  ],
};

/**
 * Gives the watch app and both widgets a privacy manifest for their App Group's
 * defaults. Apple wants one in each bundle, and Expo writes only the app's.
 */
const withTargetPrivacy: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    async (mod) => {
      const targets = path.join(mod.modRequest.projectRoot, 'targets');
      for (const target of ['watch', 'watch-widget', 'widget']) {
        const file = path.join(targets, target, 'PrivacyInfo.xcprivacy');
        await writeFile(file, plist.build(manifest));
      }
      return mod;
    },
  ]);

export default withTargetPrivacy;
