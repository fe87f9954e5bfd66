import { ExtensionStorage } from '@bacons/apple-targets';
import { AppState } from 'react-native';

import config from '../../../../app.config';
import { createAppleWidgetLink } from './apple-widget-link';

jest.mock('react-native', () => ({
  AppState: jest
    .requireActual('../../../../test/support/native-events')
    .nativeEvents(),
}));
jest.mock('@bacons/apple-targets', () => ({
  ExtensionStorage: Object.assign(jest.fn(), { reloadWidget: jest.fn() }),
}));

let defaults;

beforeEach(() => {
  defaults = new Map();
  ExtensionStorage.mockImplementation(() => defaults);
});

test('opens the App Group that the app is entitled to', () => {
  createAppleWidgetLink();
  expect(ExtensionStorage.mock.lastCall).toEqual(
    config.ios.entitlements['com.apple.security.application-groups'],
  );
});

test('the widget finds the new snapshot when it reloads', async () => {
  ExtensionStorage.reloadWidget.mockImplementation(() =>
    defaults.get('snapshot'),
  );
  await createAppleWidgetLink().publishSnapshot('{"version":1}');
  expect(ExtensionStorage.reloadWidget).toHaveReturnedWith('{"version":1}');
});

test('looks for a first use at launch', () => {
  const heard = jest.fn();
  defaults.set('firstUsedAt', '2025-03-01T08:00:00Z');
  createAppleWidgetLink().onFirstUse(heard)();
  expect(heard.mock.calls).toEqual([['2025-03-01T08:00:00Z']]);
});

test('looks again on each return to the foreground, until stopped', () => {
  const heard = jest.fn();
  const stop = createAppleWidgetLink().onFirstUse(heard);
  defaults.set('firstUsedAt', '2025-03-01T08:00:00Z');
  AppState.emit('change', 'background');
  expect(heard).not.toHaveBeenCalled();

  AppState.emit('change', 'active');
  stop();
  AppState.emit('change', 'active');
  expect(heard.mock.calls).toEqual([['2025-03-01T08:00:00Z']]);
});
