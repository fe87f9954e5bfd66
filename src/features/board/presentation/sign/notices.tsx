import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FadePressable } from '@/core/components/fade-pressable';
import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { t } from '@/core/l10n';
import { colors, radii, space } from '@/core/theme';

import { ROW_GAP, ROW_MARGIN } from '../row/row-layout';

/** The station's notices, as one line that opens on a tap. */
export function Notices({ notices }: { notices: string[] }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (notices.length === 0) return null;
  const text = isOpen ? notices.join('\n\n') : (notices[0] ?? '');
  return (
    <FadePressable
      aria-label={t('board.notice', { text })}
      aria-expanded={isOpen}
      onPress={() => setIsOpen(!isOpen)}
      style={styles.notice}
    >
      <Icon name="information-circle" size={17} color="late" />
      <Text
        size={13}
        numberOfLines={isOpen ? undefined : 1}
        style={styles.words}
      >
        {text}
      </Text>
      <Icon
        name={isOpen ? 'chevron-up' : 'chevron-down'}
        size={17}
        color="hint"
      />
    </FadePressable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space.small,
    marginHorizontal: ROW_MARGIN,
    marginBottom: ROW_GAP,
    paddingHorizontal: space.small,
    paddingVertical: space.gutter,
    borderRadius: radii.row,
    backgroundColor: colors.fill,
  },
  words: { flex: 1 },
});
