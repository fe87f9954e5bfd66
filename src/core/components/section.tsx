import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, space } from '../theme';
import { Text } from './text';

interface Props extends PropsWithChildren {
  title: string;
  footnote?: string;
}

/** A titled card of list rows. */
export function Section({ title, footnote, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" strong size={13} color="hint" style={styles.aside}>
        {title}
      </Text>
      <View style={styles.card}>{children}</View>
      {footnote !== undefined && (
        <Text size={13} color="hint" style={styles.aside}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.tiny },
  aside: { paddingHorizontal: space.tiny },
  card: {
    paddingHorizontal: space.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
});
