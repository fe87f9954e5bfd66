import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { FadePressable } from '@/core/components/fade-pressable';
import { Frosted } from '@/core/components/frosted';
import { Icon, type IconName } from '@/core/components/icon';
import { t } from '@/core/l10n';
import { goToNearest } from '@/core/navigation';
import type { Action } from '@/core/notify';
import { colors, radii, space, type Color } from '@/core/theme';

/** The floating field, which grows to hold its results. */
export function SearchFrame({ style, children }: ViewProps): ReactNode {
  return (
    <Frosted surface="field" style={[styles.frame, style]}>
      {children}
    </Frosted>
  );
}

export function FieldButton(
  props: Action & { icon: IconName; color?: Color },
): ReactNode {
  const { icon, color = 'hint', label, onPress } = props;
  return (
    <FadePressable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={22} color={color} />
    </FadePressable>
  );
}

export function LocateButton(): ReactNode {
  return (
    <FieldButton
      icon="navigate"
      color="primary"
      label={t('launch.nearest')}
      onPress={goToNearest}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radii.control,
  },
  button: {
    width: space.target,
    minHeight: 50,
    borderRadius: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
