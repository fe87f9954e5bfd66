import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/core/components/icon';
import type { ListRowProps } from '@/core/components/list-row';
import { t } from '@/core/l10n';
import { BoardRow } from '@/features/board/presentation/board-row';
import { useAccess, useGate } from '@/features/premium/presentation/gate';

import type { Favourite } from '../domain/favourite';

interface Props extends Omit<ListRowProps, 'title'> {
  favourite: Favourite;
  onPress: () => void;
}

/** A favourite in a list. After a lapse it is locked, and leads to the paywall. */
export function FavouriteRow(props: Props): ReactNode {
  const { favourite, onPress, trailing, ...rest } = props;
  const gate = useGate();
  const lock = useAccess() === 'lapsed' && (
    <View role="img" aria-label={t('favourites.locked')}>
      <Icon name="lock-closed" size={18} color="hint" />
    </View>
  );
  return (
    <BoardRow
      {...rest}
      board={favourite}
      title={favourite.name}
      icon={{ name: 'star', color: lock ? 'hint' : 'amber' }}
      trailing={lock || trailing}
      onPress={() => gate(onPress)}
    />
  );
}
