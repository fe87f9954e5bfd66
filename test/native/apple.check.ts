import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, test } from 'node:test';

import { version } from '../../package.json';
import { APP_ID, prebuild, SIGN_FONT } from './prebuild';
import { readPlist, readTargets } from './xcode-targets';

const { root, autolinking } = prebuild('ios');
const targets = readTargets(root);
const ids = {
  watch: `${APP_ID}.watch`,
  glance: `${APP_ID}.watch.glance`,
  widget: `${APP_ID}.widget`,
};
const app = targets[APP_ID];
const watch = targets[ids.watch];

test('the app holds the watch app and widget, and the watch its glance', () => {
  assert.deepEqual(app.embeds, [ids.watch, ids.widget]);
  assert.deepEqual(watch.embeds, [ids.glance]);
});

for (const id of [APP_ID, ...Object.values(ids)]) {
  describe(id, () => {
    const { entitlements, info, settings } = targets[id];

    test('is signed by the team, for the App Group and nothing else', () => {
      assert.match(settings.DEVELOPMENT_TEAM, /ABCDE12345/);
      assert.deepEqual(Object.entries(entitlements), [
        ['com.apple.security.application-groups', [`group.${APP_ID}`]],
      ]);
    });

    test('asks for location only while in use, and never for motion', () => {
      assert.deepEqual(
        Object.keys(info).filter((key) => /^NS(Location|Motion)/.test(key)),
        ['NSLocationWhenInUseUsageDescription'],
      );
      assert.match(info.NSLocationWhenInUseUsageDescription, /nearest station/);
    });

    test('has the version and build number of the release', () => {
      assert.equal(
        info.CFBundleShortVersionString ?? settings.MARKETING_VERSION,
        version,
      );
      assert.equal(
        String(info.CFBundleVersion ?? settings.CURRENT_PROJECT_VERSION),
        '42',
      );
    });
  });
}

for (const [name, id] of Object.entries(ids)) {
  test(`the ${name} has the sign font and the backend's address`, () => {
    assert.deepEqual(targets[id].info.UIAppFonts, [SIGN_FONT]);
    assert.ok(targets[id].files.includes(SIGN_FONT));
    assert.equal(targets[id].info.AmberdueBackendURL, 'https://rail.example');
  });

  test(`the ${name} has a privacy manifest of its own`, () => {
    assert.ok(targets[id].files.includes('PrivacyInfo.xcprivacy'));
  });
}

test('the glance and widget are WidgetKit extensions that may locate', () => {
  for (const { info } of [targets[ids.glance], targets[ids.widget]]) {
    assert.equal(
      info.NSExtension.NSExtensionPointIdentifier,
      'com.apple.widgetkit-extension',
    );
    assert.equal(info.NSWidgetWantsLocation, true);
  }
});

test('the watch app names its phone app, runs alone and has an icon', () => {
  const { info, settings } = watch;
  assert.equal(settings.INFOPLIST_KEY_WKCompanionAppBundleIdentifier, APP_ID);
  assert.equal(info.WKRunsIndependentlyOfCompanionApp, true);
  assert.equal(settings.ASSETCATALOG_COMPILER_APPICON_NAME, 'AppIcon');
});

test('the app and the watch declare the Handoff activity', () => {
  assert.ok(app.info.NSUserActivityTypes.includes(`${APP_ID}.board`));
  assert.ok(watch.info.NSUserActivityTypes.includes(`${APP_ID}.board`));
});

test('the app opens app:// links', () => {
  assert.ok(app.info.CFBundleURLTypes[0].CFBundleURLSchemes.includes('app'));
});

test('an iPad can put the app in Split View and Slide Over', () => {
  assert.match(app.settings.TARGETED_DEVICE_FAMILY, /1,2/);
  assert.equal(app.info.UIRequiresFullScreen, false);
  assert.equal(app.info['UISupportedInterfaceOrientations~ipad'].length, 4);
});

test('the privacy manifest declares the App Group and no tracking', () => {
  const privacy = readPlist(
    path.join(root, 'ios/Amberdue/PrivacyInfo.xcprivacy'),
  );
  assert.equal(privacy.NSPrivacyTracking, false);
  assert.deepEqual(privacy.NSPrivacyCollectedDataTypes, []);
  assert.match(JSON.stringify(privacy.NSPrivacyAccessedAPITypes), /1C8F\.1/);
});

test('our modules and the companion libraries are autolinked', () => {
  const { modules } = autolinking('resolve', 'apple');
  const linked = JSON.stringify(modules);
  for (const name of [
    'AmberdueBilling',
    'BillingModule',
    'AmberdueContinuity',
    'ContinuityModule',
    'ContinuitySubscriber',
    'ExtensionStorageModule',
  ]) {
    assert.ok(linked.includes(`"${name}"`), name);
  }
  const { dependencies } = autolinking('react-native-config', 'ios');
  assert.ok('react-native-watch-connectivity' in dependencies);
});
