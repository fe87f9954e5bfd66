import {
  AndroidConfig,
  withAndroidManifest,
  type ConfigPlugin,
} from 'expo/config-plugins';

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

/** Declares the Android build as a watch app that works without its phone. */
const withWearOs: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    mod.modResults.manifest['uses-feature'] = [
      {
        $: {
          'android:name': 'android.hardware.type.watch',
          'android:required': 'true',
        },
      },
    ];
    addMetaDataItemToMainApplication(
      getMainApplicationOrThrow(mod.modResults),
      'com.google.android.wearable.standalone',
      'true',
    );
    return mod;
  });

export default withWearOs;
