import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/core/components/text';
import { UpdatedStamp } from '@/core/live/updated-stamp';
import { space } from '@/core/theme';
import { useIsCramped } from '@/core/theme/use-width-band';
import { StarButton } from '@/features/favourites/presentation/star-button';
import { useBoardReason } from '@/features/launch/presentation/use-board-reason';
import { useDirectory } from '@/features/stations/presentation/use-directory';
import type { Board } from '@contract/board-request';

import type { BoardView } from '../use-board';

interface Props {
  board: Board;
  view: BoardView;
  isNarrow: boolean;
}

export function StationHeading({ board, view, isNarrow }: Props): ReactNode {
  const reason = useBoardReason(board, isNarrow);
  const isCramped = useIsCramped();
  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        <Text role="heading" strong size={isCramped ? 17 : 28}>
          {useDirectory().nameOf(board.stationCrs)}
        </Text>
        <UpdatedStamp
          view={view}
          lead={reason}
          style={!isCramped && styles.stamp}
        />
      </View>
      <StarButton board={board} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: space.gutter,
  },
  words: { flex: 1 },
  // The button reaches up over the name, to be big enough for a thumb.
  stamp: { marginTop: -20, paddingTop: 20, paddingBottom: 7 },
});
