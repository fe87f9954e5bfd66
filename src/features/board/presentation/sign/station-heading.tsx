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
import { useSignLayout } from '../use-sign-layout';

interface Props {
  board: Board;
  view: BoardView;
}

// A longer name would wrap at the default size, and push the rows down.
const MAX_SINGLE_LINE_LENGTH = 21;

export function StationHeading({ board, view }: Props): ReactNode {
  const { rowLayout, isNarrow } = useSignLayout();
  const reason = useBoardReason(board, isNarrow);
  const isCramped = useIsCramped();
  const name = useDirectory().nameOf(board.stationCrs);
  const fitsOneLine =
    rowLayout === 'concourse' || name.length <= MAX_SINGLE_LINE_LENGTH;
  const nameSize = fitsOneLine ? 28 : 22;
  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        <Text role="heading" strong size={isCramped ? 17 : nameSize}>
          {name}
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
