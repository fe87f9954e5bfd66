import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveContext } from '@/core/components/sign-text';
import { Text } from '@/core/components/text';
import { t } from '@/core/l10n';
import { UpdatedStamp } from '@/core/live/updated-stamp';
import { boardKey, rowKey } from '@/features/board/domain/board';
import { findListing } from '@/features/board/domain/listing';
import type { BoardScreenProps } from '@/features/board/presentation/board-layout';
import { PlatformAnnouncement } from '@/features/board/presentation/platform-announcement';
import { EmptySign } from '@/features/board/presentation/sign/empty-sign';
import {
  useBoard,
  type BoardView,
} from '@/features/board/presentation/use-board';
import { sentence } from '@/features/board/presentation/wording';
import { useDirectory } from '@/features/stations/presentation/use-directory';

import { shortName } from '../domain/short-name';
import { OtherBoards } from './other-boards';
import { NearestButton } from './watch-boards-screen';
import { WatchDetail } from './watch-detail';
import { WatchFace } from './watch-face';
import { WatchRow } from './watch-row';

const ROWS_SHOWN = 5;
const LONGEST_TITLE = 14;

function WatchSign(props: BoardScreenProps & { view: BoardView }): ReactNode {
  const { board, view, onChoose } = props;
  const { stationCrs, type, filterCrs } = board;
  const { nameOf } = useDirectory();
  const short = (crs: string): string => shortName(nameOf(crs), LONGEST_TITLE);
  const scope = sentence(
    type === 'arrivals' && t('board.arrivals.name'),
    filterCrs && t(`board.${type}.filtered`, { station: short(filterCrs) }),
  );

  return (
    <WatchFace title={short(stationCrs)}>
      {scope !== '' && (
        <Text centred size={12} color="primary">
          {scope}
        </Text>
      )}
      {view.reply && !view.live && (
        <UpdatedStamp view={view} style={styles.warning} />
      )}
      <LiveContext value={view.live}>
        {view.rows.slice(0, ROWS_SHOWN).map((row) => (
          <WatchRow
            key={rowKey(row.service)}
            row={row}
            onPress={() => onChoose(row.service)}
          />
        ))}
        {view.rows.length === 0 && <EmptySign board={board} view={view} />}
      </LiveContext>
      {view.live && <UpdatedStamp view={view} />}
      <OtherBoards shown={board} />
      <NearestButton />
      <Text centred size={12} color="hint">
        {t('board.credit')}
      </Text>
    </WatchFace>
  );
}

export function WatchBoardScreen(props: BoardScreenProps): ReactNode {
  const { board, train, onClose } = props;
  const view = useBoard(board);
  const listing = train && findListing(train, [view]);
  return (
    <>
      {/* Hidden rather than removed, so that it keeps its place. */}
      <View style={train ? styles.hidden : styles.shown}>
        <WatchSign key={boardKey(board)} {...props} view={view} />
      </View>
      {train && (
        <WatchDetail
          subject={{ board, train, listing }}
          row={view.rows.find(({ service }) => service === listing?.service)}
          onClose={onClose}
        />
      )}
      <PlatformAnnouncement rows={view.rows.slice(0, ROWS_SHOWN)} />
    </>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
  // It reaches up over the title, to be big enough for a finger.
  warning: { marginTop: -28, paddingTop: 26 },
});
