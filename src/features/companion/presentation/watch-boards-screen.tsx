import type { ReactNode } from 'react';

import { SignMessage } from '@/core/components/sign-message';
import { t } from '@/core/l10n';
import { goToNearest } from '@/core/navigation';
import { explain } from '@/core/notify';
import { useLaunchState } from '@/features/launch/presentation/launcher';
import { settingsAction } from '@/features/launch/presentation/location-banner';

import { OtherBoards } from './other-boards';
import { WatchButton } from './watch-button';
import { WatchFace } from './watch-face';

export function NearestButton(): ReactNode {
  return (
    <WatchButton
      icon="navigate"
      color="primary"
      label={t('launch.nearest')}
      onPress={goToNearest}
    />
  );
}

export function WatchLocatingScreen(): ReactNode {
  return (
    <WatchFace title={t('about.name')}>
      <SignMessage title={t('launch.locating')} />
      <OtherBoards />
    </WatchFace>
  );
}

/** What a watch offers when it cannot name the nearest station. */
export function WatchBoardsScreen(): ReactNode {
  const launch = useLaunchState();
  const failure = launch.kind === 'failed' && launch.failure;
  const settings = failure && settingsAction(failure);
  return (
    <WatchFace title={t('about.name')}>
      {failure && <SignMessage title={explain(failure).title} />}
      <OtherBoards />
      {settings && <WatchButton icon="settings" {...settings} />}
      <NearestButton />
    </WatchFace>
  );
}

export function WatchLockedScreen(): ReactNode {
  return (
    <WatchFace title={t('about.name')}>
      <SignMessage title={t('watch.locked')} advice={t('watch.lockedAdvice')} />
    </WatchFace>
  );
}
