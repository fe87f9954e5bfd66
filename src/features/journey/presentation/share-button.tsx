import type { ReactNode } from 'react';

import { RoundButton } from '@/core/components/round-button';
import { t } from '@/core/l10n';
import { notify } from '@/core/notify';
import { boardLink } from '@/features/links/domain/board-link';
import { useDirectory } from '@/features/stations/presentation/use-directory';
import type { Board } from '@contract/board-request';
import type { Service } from '@contract/replies';

import { shareText } from '../data/share-text';
import { shareLine } from './journey-wording';

interface Props {
  board: Board;
  train: Service;
  live: boolean;
}

export function ShareButton({ board, train, live }: Props): ReactNode {
  const station = useDirectory().nameOf(board.stationCrs);

  function share(): void {
    const line = shareLine(train, board.type, station);
    // Without the filter, the link opens for someone who has no premium.
    const link = boardLink({ ...board, filterCrs: null }, train.serviceId);
    shareText(
      `${live ? line : t('journey.sharedStale', { line })}\n${link}`,
    ).then(
      (outcome) => outcome === 'copied' && notify(t('journey.copied')),
      () => notify(t('journey.notShared')),
    );
  }

  return (
    <RoundButton
      icon="share-outline"
      label={t('journey.share')}
      onPress={share}
    />
  );
}
