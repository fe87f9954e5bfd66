import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, space } from '../theme';
import { useIsCramped } from '../theme/use-width-band';
import { Text } from './text';

interface Props {
  title: string;
  size?: 28 | 22 | 17;
  leading?: ReactNode;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function HeaderCard(props: Props): ReactNode {
  const { title, size = 28, leading, trailing, children } = props;
  const isCramped = useIsCramped();
  const heading = (
    <Text
      role="heading"
      strong
      size={isCramped ? 17 : size}
      style={!isCramped && styles.grow}
    >
      {title}
    </Text>
  );
  return (
    <View style={styles.card}>
      <View style={styles.line}>
        {leading}
        {!isCramped && heading}
        {trailing}
      </View>
      {isCramped && heading}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.gutter,
    gap: space.small,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.medium,
  },
  grow: { flex: 1 },
});
