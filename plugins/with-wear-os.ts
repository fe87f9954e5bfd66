import {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
  type ConfigPlugin,
} from 'expo/config-plugins';

const { Manifest, Styles } = AndroidConfig;

const withWatchManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    mod.modResults.manifest['uses-feature'] = [
      {
        $: {
          'android:name': 'android.hardware.type.watch',
          'android:required': 'true',
        },
      },
    ];
    Manifest.addMetaDataItemToMainApplication(
      Manifest.getMainApplicationOrThrow(mod.modResults),
      'com.google.android.wearable.standalone',
      'true',
    );
    return mod;
  });

// A watch has no back button, and the template's theme is made for phones.
const withSwipeToDismiss: ConfigPlugin = (config) =>
  withAndroidStyles(config, (mod) => {
    mod.modResults = Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: 'android:windowSwipeToDismiss',
      value: 'true',
    });
    return mod;
  });

/** Makes the Android build a watch app that works without its phone. */
const withWearOs: ConfigPlugin = (config) =>
  withSwipeToDismiss(withWatchManifest(config));

export default withWearOs;
