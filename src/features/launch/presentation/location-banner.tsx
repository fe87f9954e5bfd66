import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Banner } from '@/core/components/banner';
import type { LocationFailure } from '@/core/failure';
import { t } from '@/core/l10n';
import { goToNearest } from '@/core/navigation';
import { explain, type Action } from '@/core/notify';

import { useLaunchState } from './launcher';

/** The way to the system's settings, where those can help. A page has none. */
export function settingsAction({ kind }: LocationFailure): Action | undefined {
  const isBlocked = kind === 'locationDenied' || kind === 'locationOff';
  return isBlocked && Platform.OS !== 'web'
    ? { label: t('launch.openSettings'), onPress: () => void openSettings() }
    : undefined;
}

export function LocationBanner(): ReactNode {
  const launch = useLaunchState();
  if (launch.kind !== 'failed') return null;
  const retry = { label: t('common.tryAgain'), onPress: goToNearest };
  const settings = settingsAction(launch.failure);
  return (
    <Banner
      icon="navigate-outline"
      {...explain(launch.failure)}
      actions={settings ? [settings, retry] : [retry]}
    />
  );
}
