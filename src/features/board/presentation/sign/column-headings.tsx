import type { ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';

import { Text } from '@/core/components/text';
import { t } from '@/core/l10n';
import { space } from '@/core/theme';
import { useTextScale } from '@/core/theme/appearance';
import type { BoardType } from '@contract/board-request';

import { columns, type RowLayout } from '../row/row-layout';

interface Props {
  type: BoardType;
  layout: RowLayout;
}

function heading(text: string, style: TextStyle): ReactNode {
  return (
    <Text strong size={12} color="hint" style={style}>
      {text}
    </Text>
  );
}

/** Silent, since each row speaks a whole sentence. */
export function ColumnHeadings({ type, layout }: Props): ReactNode {
  const scale = useTextScale();
  const isConcourse = layout === 'concourse';
  const timeWidth = isConcourse ? columns.concourseTime : columns.time;
  return (
    <View aria-hidden style={styles.line}>
      {heading(t('board.time'), { width: timeWidth * scale })}
      {layout !== 'stacked' && heading(t(`board.${type}.place`), { flex: 1 })}
      {isConcourse &&
        heading(t('board.expected'), { width: columns.status * scale })}
      {heading(t('board.platform'), {
        width: columns.concoursePlatform * scale,
        textAlign: 'right',
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: space.gutter,
    paddingBottom: space.tiny,
  },
});
