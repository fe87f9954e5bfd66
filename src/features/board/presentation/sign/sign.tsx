import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';

import { LiveContext } from '@/core/components/sign-text';
import { colors } from '@/core/theme';
import { useIsShort } from '@/core/theme/use-width-band';
import type { Board } from '@contract/board-request';
import type { Service } from '@contract/replies';

import { rowKey } from '../../domain/board';
import type { Row } from '../row-notes';
import { ROW_MARGIN } from '../row/row-layout';
import { SignRow } from '../row/sign-row';
import type { BoardView } from '../use-board';
import type { EarlierTrains } from '../use-earlier-trains';
import { useSignLayout } from '../use-sign-layout';
import { useWithCallingAt } from '../use-with-calling-at';
import { EarlierRows } from './earlier-rows';
import { EmptySign } from './empty-sign';
import { Notices } from './notices';
import { SignFooter } from './sign-footer';
import { SignHeader } from './sign-header';
import { useScrollPosition } from './use-scroll-position';

interface Props {
  board: Board;
  view: BoardView;
  earlier: EarlierTrains;
  selected: Service | undefined;
  onChoose: (service: Service) => void;
}

// When a train above leaves, the rows being read stay where they are.
const HOLD_STILL = { minIndexForVisible: 0, autoscrollToTopThreshold: 0 };

export function Sign(props: Props): ReactNode {
  const { board, view, earlier, selected, onChoose } = props;
  const layout = useSignLayout().rowLayout;
  const headerScrolls = useIsShort();
  const rows = useWithCallingAt(board, view);
  const { listRef, onScroll, onPrepend } = useScrollPosition(board);
  const [isPulled, setIsPulled] = useState(false);

  function pull(): void {
    setIsPulled(true);
    void view.refresh().then(() => setIsPulled(false));
  }

  const renderRow = (row: Row): ReactElement => (
    <SignRow
      key={rowKey(row.service)}
      row={row}
      layout={layout}
      selected={row.service === selected}
      onPress={onChoose}
    />
  );
  const header = <SignHeader board={board} view={view} earlier={earlier} />;
  const hasEarlier = earlier.isShown && (earlier.reply ?? earlier.failure);

  return (
    <View style={styles.sign}>
      {!headerScrolls && header}
      <LiveContext value={view.live}>
        <FlatList
          ref={listRef}
          testID="sign"
          data={rows}
          keyExtractor={(row) => rowKey(row.service)}
          renderItem={({ item }) => renderRow(item)}
          initialNumToRender={9}
          maxToRenderPerBatch={4}
          windowSize={5}
          maintainVisibleContentPosition={
            earlier.isShown ? { minIndexForVisible: 0 } : HOLD_STILL
          }
          onScroll={onScroll}
          refreshControl={
            <RefreshControl
              refreshing={isPulled}
              onRefresh={pull}
              tintColor={colors.amber}
            />
          }
          ListHeaderComponent={
            <>
              {headerScrolls && header}
              {hasEarlier && (
                <EarlierRows
                  earlier={earlier}
                  renderRow={renderRow}
                  onAppear={onPrepend}
                />
              )}
              <Notices notices={view.reply?.notices ?? []} />
            </>
          }
          ListEmptyComponent={
            <View style={styles.empty}>
              <EmptySign board={board} view={view} />
            </View>
          }
        />
      </LiveContext>
      <SignFooter />
    </View>
  );
}

const styles = StyleSheet.create({
  sign: { flex: 1 },
  empty: { marginHorizontal: ROW_MARGIN },
});
