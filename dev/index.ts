import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createServices } from '@/create-services';
import { startApp } from '@/start-app';

import { backendUrl } from './backend-url';
import { DEVICES_PATH, DevicesPage } from './devices/devices-page';
import { standInBilling } from './stand-ins/billing';
import { browserDevice } from './stand-ins/browser-device';
import { standInLocator } from './stand-ins/locator';
import { DevFrame } from './switches/dev-frame';

const isBrowser = Platform.OS === 'web';

if (isBrowser && location.pathname === DEVICES_PATH) {
  registerRootComponent(DevicesPage);
} else {
  const services = createServices(backendUrl, {
    locator: standInLocator,
    ...(process.env.EXPO_PUBLIC_BILLING ? {} : { billing: standInBilling }),
    // A development build on a device has the real links.
    ...(isBrowser ? browserDevice() : {}),
  });
  startApp(services, DevFrame);
}
