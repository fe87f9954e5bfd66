import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FadePressable } from '@/core/components/fade-pressable';
import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { t } from '@/core/l10n';
import { space } from '@/core/theme';

import type { EarlierTrains } from '../use-earlier-trains';

function labelOf({ isShown, reply, failure }: EarlierTrains): string {
  if (!isShown) return t('board.earlier');
  return t(reply || failure ? 'board.hideEarlier' : 'board.loadingEarlier');
}

export function EarlierButton(props: { earlier: EarlierTrains }): ReactNode {
  const { isShown, toggle } = props.earlier;
  return (
    <FadePressable onPress={toggle} style={styles.button}>
      <Icon
        name={isShown ? 'chevron-down' : 'chevron-up'}
        size={16}
        color="primary"
      />
      <Text strong size={15} color="primary" style={styles.label}>
        {labelOf(props.earlier)}
      </Text>
    </FadePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tiny,
    minHeight: space.target,
    marginHorizontal: 'auto',
    paddingHorizontal: space.gutter,
  },
  label: { flexShrink: 1 },
});
