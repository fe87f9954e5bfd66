import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { version } from './package.json';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APP_ID = 'uk.amberdue.app';
const SIGN_BLACK = '#0A0A0B';

// Apple rejects an upload whose targets differ in this, so all of them read it.
const buildNumber = Number(process.env.APP_BUILD_NUMBER || 1);
const isWear = process.env.EXPO_PUBLIC_DEVICE === 'watch';

const FONTS = './node_modules/@expo-google-fonts';

const androidWidget: WithAndroidWidgetsParams = {
  fonts: [
    `${FONTS}/bitcount-prop-single/500Medium/BitcountPropSingle_500Medium.ttf`,
    `${FONTS}/inter/400Regular/Inter_400Regular.ttf`,
    `${FONTS}/inter/600SemiBold/Inter_600SemiBold.ttf`,
  ],
  widgets: [
    {
      name: 'Departures',
      description: 'The next trains from your nearest or favourite station.',
      previewImage: './assets/widget-preview.png',
      targetCellWidth: 4,
      targetCellHeight: 2,
      minWidth: '250dp',
      minHeight: '180dp',
      resizeMode: 'horizontal|vertical',
      updatePeriodMillis: 30 * 60 * 1000,
    },
  ],
};

const phonePlugins: Plugins = [
  ['react-native-android-widget', androidWidget],
  '@bacons/apple-targets',
];

const config: ExpoConfig = {
  name: 'Amberdue',
  slug: 'amberdue',
  scheme: 'app',
  version,
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: SIGN_BLACK,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber),
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    requireFullScreen: false,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.security.application-groups': [`group.${APP_ID}`],
    },
    infoPlist: { NSUserActivityTypes: [`${APP_ID}.board`] },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries({
        // The app's own defaults, and those of its App Group.
        UserDefaults: ['CA92.1', '1C8F.1'],
        // The rest are read by React Native and Expo, on the device only.
        FileTimestamp: ['C617.1'],
        SystemBootTime: ['35F9.1'],
        DiskSpace: ['E174.1'],
      }).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    // Google Play wants a code of its own for each bundle of one listing.
    versionCode: buildNumber * 10 + (isWear ? 1 : 0),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: SIGN_BLACK,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  web: {
    output: 'single',
    favicon: './assets/favicon.png',
    lang: 'en-GB',
    themeColor: SIGN_BLACK,
  },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: SIGN_BLACK,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Amberdue uses your location to open the nearest station. It never leaves your device.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ...(isWear ? ['./plugins/with-wear-os.ts'] : phonePlugins),
  ],
};

export default config;
