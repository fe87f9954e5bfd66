import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, tint } from '../theme';
import { Icon, type IconName } from './icon';

export const ROUND_ICON_SIZE = 40;

export interface RoundIconProps {
  name: IconName;
  color: Parameters<typeof tint>[0];
  /** A full-strength circle, for the one icon that should stand out. */
  solid?: boolean;
}

export function RoundIcon({ name, color, solid }: RoundIconProps): ReactNode {
  const backgroundColor = solid ? colors[color] : tint(color);
  return (
    <View style={[styles.circle, { backgroundColor }]}>
      <Icon name={name} color={solid ? 'ground' : color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: ROUND_ICON_SIZE,
    height: ROUND_ICON_SIZE,
    borderRadius: ROUND_ICON_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
