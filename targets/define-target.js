const fs = require('node:fs/promises');
const path = require('node:path');

const { default: plist } = require('@expo/plist');
const { withDangerousMod } = require('expo/config-plugins');

const SIGN_FONT =
  require.resolve('@expo-google-fonts/bitcount-prop-single/500Medium/BitcountPropSingle_500Medium.ttf');

/** What makes a target a WidgetKit extension that may read the position. */
const widgetInfoPlist = {
  NSExtension: { NSExtensionPointIdentifier: 'com.apple.widgetkit-extension' },
  NSWidgetWantsLocation: true,
};

/** Each target reads its App Group's UserDefaults, and tracks nothing. */
const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: [
    {
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
    },
  ],
};

/**
 * Completes a target's config with what all three share. apple-targets has no
 * option for Info.plist keys or fonts and takes both from the target's folder,
 * so a prebuild writes them there. A folder is named after its target's type.
 */
function defineTarget(config, { infoPlist, ...target }) {
  const appGroup = `group.${config.ios.bundleIdentifier}`;
  const keys = {
    AmberdueAppGroup: appGroup,
    AmberdueBackendURL: process.env.EXPO_PUBLIC_BACKEND_URL ?? '',
    // As in the phone app, so that a backend on the local network can be used.
    NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    NSLocationWhenInUseUsageDescription: `${config.name} finds your nearest station. Your position stays on this device.`,
    UIAppFonts: [path.basename(SIGN_FONT)],
    ...infoPlist,
  };

  withDangerousMod(config, [
    'ios',
    async (mod) => {
      const folder = path.join(
        mod.modRequest.projectRoot,
        'targets',
        target.type,
      );
      await fs.writeFile(path.join(folder, 'Info.plist'), plist.build(keys));
      await fs.writeFile(
        path.join(folder, 'PrivacyInfo.xcprivacy'),
        plist.build(PRIVACY_MANIFEST),
      );
      await fs.copyFile(SIGN_FONT, path.join(folder, path.basename(SIGN_FONT)));
      return mod;
    },
  ]);

  return {
    displayName: config.name,
    colors: { $accent: '#FFB000' },
    entitlements: { 'com.apple.security.application-groups': [appGroup] },
    ...target,
  };
}

module.exports = { defineTarget, widgetInfoPlist };
