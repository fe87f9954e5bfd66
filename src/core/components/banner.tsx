import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '../notify';
import { colors, radii, space } from '../theme';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Props {
  icon: IconName;
  title: string;
  advice: string;
  actions: Action[];
}

/** Says why the screen is as it is, and offers a way forward. */
export function Banner({ icon, title, advice, actions }: Props): ReactNode {
  return (
    <View role="alert" style={styles.card}>
      <Icon name={icon} color="late" />
      <View style={styles.words}>
        <Text strong size={15}>
          {title}
        </Text>
        <Text size={15} color="hint">
          {advice}
        </Text>
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} look="link" {...action} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: space.medium,
    marginVertical: space.gutter,
    padding: space.gutter,
    paddingBottom: space.tiny,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
  words: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.large },
});
