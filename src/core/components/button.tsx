import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from '../notify';
import { colors, radii, space } from '../theme';
import { FadePressable } from './fade-pressable';
import { Text } from './text';

interface Props extends Action {
  look?: 'primary' | 'plain' | 'link';
  disabled?: boolean;
}

const LABEL_COLORS = {
  primary: 'ground',
  plain: 'text',
  link: 'primary',
} as const;

export function Button({ label, look = 'plain', ...props }: Props): ReactNode {
  const isLink = look === 'link';
  return (
    <FadePressable {...props} style={[!isLink && styles.filled, styles[look]]}>
      <Text strong centred size={isLink ? 15 : 17} color={LABEL_COLORS[look]}>
        {label}
      </Text>
    </FadePressable>
  );
}

const styles = StyleSheet.create({
  filled: {
    paddingVertical: space.gutter,
    paddingHorizontal: space.large,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.primary },
  plain: { backgroundColor: colors.fill },
  link: {
    minHeight: space.target,
    minWidth: space.target,
    justifyContent: 'center',
  },
});
