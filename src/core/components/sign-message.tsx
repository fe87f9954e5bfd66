import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '../notify';
import { colors, radii, space } from '../theme';
import { useWidthBand } from '../theme/use-width-band';
import { Button } from './button';
import { SignText } from './sign-text';
import { Text } from './text';

export interface SignMessageProps {
  title: string;
  advice?: string;
  action?: Action;
}

/** An empty or error message lit on the sign, with one action that helps. */
export function SignMessage(props: SignMessageProps): ReactNode {
  const { title, advice, action } = props;
  const isWatch = useWidthBand() === 'watch';
  return (
    <View style={[styles.panel, !isWatch && styles.roomy]}>
      <SignText size={isWatch ? 16 : 20} style={styles.title}>
        {title}
      </SignText>
      {advice !== undefined && (
        <Text centred size={isWatch ? 12 : 15} color="hint">
          {advice}
        </Text>
      )}
      {action && <Button look={isWatch ? 'link' : 'plain'} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: 2,
    padding: space.small,
    borderRadius: radii.row,
    backgroundColor: colors.row,
  },
  roomy: {
    gap: space.gutter,
    paddingVertical: space.huge,
    paddingHorizontal: space.large,
  },
  title: { textAlign: 'center' },
});
