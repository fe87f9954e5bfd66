import type { ReactNode } from 'react';

import { t } from '@/core/l10n';
import { BoardRow } from '@/features/board/presentation/board-row';
import { useSettings } from '@/features/settings/presentation/use-settings';

export function LastBoardRow({ divided }: { divided?: boolean }): ReactNode {
  const { lastBoard } = useSettings();
  if (!lastBoard) return null;
  return (
    <BoardRow
      divided={divided}
      board={lastBoard}
      title={t('launch.lastBoard')}
      icon={{ name: 'time', color: 'hint' }}
    />
  );
}
