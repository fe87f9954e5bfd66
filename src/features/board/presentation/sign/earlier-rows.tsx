import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SignMessage } from '@/core/components/sign-message';
import { LiveContext } from '@/core/components/sign-text';
import { Text } from '@/core/components/text';
import { t } from '@/core/l10n';
import { space } from '@/core/theme';

import type { Row } from '../row-notes';
import { ROW_MARGIN } from '../row/row-layout';
import type { EarlierTrains } from '../use-earlier-trains';

interface Props {
  earlier: EarlierTrains;
  renderRow: (row: Row) => ReactNode;
  /** Told the block's height before it is first drawn. */
  onAppear: (height: number) => void;
}

export function EarlierRows({
  earlier,
  renderRow,
  onAppear,
}: Props): ReactNode {
  const block = useRef<View>(null);
  const hasReply = earlier.reply !== null;
  useLayoutEffect(() => {
    onAppear(block.current?.getBoundingClientRect().height ?? 0);
  }, [onAppear, hasReply]);

  return (
    <View ref={block}>
      <LiveContext value={earlier.live}>
        {earlier.rows.map(renderRow)}
      </LiveContext>
      <View style={styles.ending}>
        {!hasReply && (
          <SignMessage
            title={t('board.earlierFailed')}
            action={{ label: t('common.tryAgain'), onPress: earlier.refresh }}
          />
        )}
        {hasReply && earlier.rows.length === 0 && (
          <SignMessage title={t('board.noEarlier')} />
        )}
        <Text role="heading" strong centred size={12} color="hint">
          {t('board.now')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ending: {
    gap: space.small,
    marginHorizontal: ROW_MARGIN,
    paddingTop: space.tiny,
    paddingBottom: space.small,
  },
});
