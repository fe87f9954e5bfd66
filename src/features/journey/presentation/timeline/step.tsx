import { use, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RoundIcon, type RoundIconProps } from '@/core/components/round-icon';
import { LiveContext } from '@/core/components/sign-text';
import { colors, space } from '@/core/theme';
import { useTextScale } from '@/core/theme/appearance';

export type Track = 'travelled' | 'ahead' | 'none';

interface Props extends Pick<ViewProps, 'children' | 'onLayout'> {
  icon: RoundIconProps;
  /** The line from this step's icon down to the next one's. */
  track: Track;
  spoken: string;
}

const DOTS = 3;

export function Step(props: Props): ReactNode {
  const { icon, track, spoken, onLayout, children } = props;
  const live = use(LiveContext);
  // Larger text also wraps more, so a step grows faster than its text.
  const dots = Math.round(DOTS * useTextScale() ** 2);
  const backgroundColor = live ? colors.primary : colors.stale;
  return (
    <View
      accessible
      role="listitem"
      aria-label={spoken}
      onLayout={onLayout}
      style={styles.step}
    >
      <View style={styles.rail}>
        <RoundIcon {...icon} color={live ? icon.color : 'hint'} />
        {track === 'travelled' && (
          <View testID="track" style={[styles.track, { backgroundColor }]} />
        )}
        {track === 'ahead' && (
          <View testID="track" style={styles.track}>
            {Array.from({ length: dots }, (_, index) => (
              <View key={index} style={styles.dot} />
            ))}
          </View>
        )}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.medium },
  rail: { alignItems: 'center' },
  track: {
    flexGrow: 1,
    width: 4,
    minHeight: space.large,
    justifyContent: 'space-evenly',
  },
  dot: { height: 4, borderRadius: 2, backgroundColor: colors.outline },
  content: { flex: 1, paddingBottom: space.small },
});
