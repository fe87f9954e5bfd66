import type { ReactNode } from 'react';

import { SignMessage } from '@/core/components/sign-message';
import { LiveContext } from '@/core/components/sign-text';
import { t } from '@/core/l10n';
import { explain } from '@/core/notify';
import { useDirectory } from '@/features/stations/presentation/use-directory';
import type { Board } from '@contract/board-request';

import { changeBoard } from '../board-navigation';
import { UnlitRows } from '../row/unlit-rows';
import type { BoardView } from '../use-board';

interface Props {
  board: Board;
  view: BoardView;
}

/** What the sign shows when it has no rows: loading, failed or empty. */
export function EmptySign({ board, view }: Props): ReactNode {
  const { nameOf } = useDirectory();
  const { type, filterCrs } = board;

  if (!view.reply) {
    if (!view.failure) return <UnlitRows count={5} />;
    const action = { label: t('common.tryAgain'), onPress: view.refresh };
    return (
      <LiveContext value={true}>
        <SignMessage {...explain(view.failure)} action={action} />
      </LiveContext>
    );
  }

  if (filterCrs) {
    return (
      <SignMessage
        title={t(`board.${type}.emptyFilter`, { station: nameOf(filterCrs) })}
        action={{
          label: t('board.showAll'),
          onPress: () => changeBoard({ ...board, filterCrs: null }),
        }}
      />
    );
  }

  const other = type === 'arrivals' ? 'departures' : 'arrivals';
  return (
    <SignMessage
      title={t('board.empty')}
      action={{
        label: t(`board.${type}.switch`),
        onPress: () => changeBoard({ ...board, type: other }),
      }}
    />
  );
}
