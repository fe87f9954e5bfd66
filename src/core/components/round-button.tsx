import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from '../notify';
import { colors, space, type Color } from '../theme';
import { FadePressable } from './fade-pressable';
import { Icon, type IconName } from './icon';

interface Props extends Action {
  icon: IconName;
  color?: Color;
}

export function RoundButton({ icon, color, label, onPress }: Props): ReactNode {
  return (
    <FadePressable aria-label={label} onPress={onPress} style={styles.circle}>
      <Icon name={icon} size={22} color={color} />
    </FadePressable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: space.target,
    height: space.target,
    borderRadius: space.target / 2,
    backgroundColor: colors.fill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
