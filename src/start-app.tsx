import { registerRootComponent } from 'expo';
import { SplashScreen } from 'expo-router';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';

import type { Services } from '@/core/services/services';
import { ServicesContext } from '@/core/services/services-context';
import { registerWidget } from '@/features/widget/register-widget';

import { Routes } from './routes';

/** Starts the app on the entry's services, inside the entry's frame if it has one. */
export function startApp(
  services: Services,
  Frame: ComponentType<PropsWithChildren> = Fragment,
): void {
  void SplashScreen.preventAutoHideAsync();
  registerWidget(services);
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <Routes wrapper={Frame} />
    </ServicesContext>
  ));
}
