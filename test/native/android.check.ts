import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

import { APP_ID, prebuild, SIGN_FONT } from './prebuild';

const { Manifest, Scheme } = AndroidConfig;

function generate(device: 'phone' | 'watch') {
  const { root, autolinking } = prebuild('android', device);
  const file = (name: string) => path.join(root, 'android/app', name);
  return {
    autolinking,
    file,
    text: (name: string) => readFileSync(file(name), 'utf8'),
    manifest: Manifest.readAndroidManifestAsync(
      file('src/main/AndroidManifest.xml'),
    ),
  };
}

const namesOf = (elements: { $: { 'android:name': string } }[] = []) =>
  elements.map(({ $ }) => $['android:name']);

const phone = generate('phone');
const watch = generate('watch');

for (const [name, build] of Object.entries({ phone, watch })) {
  describe(`the ${name} build`, () => {
    test('has the one package name and opens app:// links', async () => {
      assert.ok(
        build.text('build.gradle').includes(`applicationId '${APP_ID}'`),
      );
      assert.ok(Scheme.hasScheme('app', await build.manifest));
    });

    test('asks only for the network and foreground location', async () => {
      const { manifest } = await build.manifest;
      const kept = manifest['uses-permission']?.filter(
        ({ $ }) => $['tools:node'] !== 'remove',
      );
      assert.deepEqual(namesOf(kept), [
        'android.permission.ACCESS_COARSE_LOCATION',
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.INTERNET',
      ]);
    });
  });
}

test('the two builds have different version codes', () => {
  assert.match(phone.text('build.gradle'), /versionCode 420\n/);
  assert.match(watch.text('build.gradle'), /versionCode 421\n/);
});

test('only the watch build requires a watch', async () => {
  assert.equal((await phone.manifest).manifest['uses-feature'], undefined);
  assert.deepEqual(namesOf((await watch.manifest).manifest['uses-feature']), [
    'android.hardware.type.watch',
  ]);
});

test('the watch stands alone, closes on a swipe and has no widget', async () => {
  const manifest = await watch.manifest;
  assert.equal(
    Manifest.getMainApplicationMetaDataValue(
      manifest,
      'com.google.android.wearable.standalone',
    ),
    'true',
  );
  assert.match(
    watch.text('src/main/res/values/styles.xml'),
    /"android:windowSwipeToDismiss">true</,
  );
  assert.equal(
    Manifest.getMainApplicationOrThrow(manifest).receiver,
    undefined,
  );
});

test('the phone has a resizable 4 by 2 widget with its fonts', async () => {
  const { receiver } = Manifest.getMainApplicationOrThrow(await phone.manifest);
  assert.deepEqual(namesOf(receiver), ['.widget.Departures']);

  const widget = phone.text('src/main/res/xml/widgetprovider_departures.xml');
  for (const attribute of [
    'targetCellWidth="4"',
    'targetCellHeight="2"',
    'resizeMode="horizontal|vertical"',
    'updatePeriodMillis="1800000"',
    'previewImage="@drawable/departures_preview"',
  ]) {
    assert.ok(widget.includes(attribute), attribute);
  }
  assert.deepEqual(readdirSync(phone.file('src/main/assets/fonts')), [
    SIGN_FONT,
    'Inter_400Regular.ttf',
    'Inter_600SemiBold.ttf',
  ]);
});

test('our modules, the shortcuts and the widget are autolinked', () => {
  const linked = JSON.stringify(
    phone.autolinking('resolve', 'android').modules,
  );
  for (const name of [
    'uk.amberdue.billing.BillingModule',
    'uk.amberdue.wearlink.WearLinkModule',
    'expo.modules.quickactions.ExpoQuickActionsModule',
  ]) {
    assert.ok(linked.includes(`"${name}"`), name);
  }
  const { dependencies } = phone.autolinking('react-native-config', 'android');
  assert.ok('react-native-android-widget' in dependencies);
  // Its 2.0.0 has an Android module that doesn't match its own spec.
  assert.ok(!('react-native-watch-connectivity' in dependencies));
});
