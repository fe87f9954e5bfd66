import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { colors, frosting } from '@/core/theme';
import { useWidthBand } from '@/core/theme/use-width-band';

import { isSimulated, SwitchPanel } from './switch-panel';

/** Adds the badge on a strip of its own, below the app, where it covers nothing. */
export function DevFrame({ children }: PropsWithChildren): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  // A watch has no room to spare. It follows the switches set on the phone.
  const hasBadge = useWidthBand() !== 'watch';
  return (
    <SafeAreaProvider style={styles.frame}>
      <View style={styles.app}>{children}</View>
      {hasBadge && (
        <SafeAreaView role="complementary" edges={['bottom']}>
          <Pressable
            role="button"
            onPress={() => setIsOpen(true)}
            style={styles.badge}
          >
            <Text style={styles.label}>
              {isSimulated ? 'Simulated trains' : 'Dev switches'}
            </Text>
          </Pressable>
        </SafeAreaView>
      )}
      {isOpen && (
        <View style={StyleSheet.absoluteFill}>
          <SwitchPanel onClose={() => setIsOpen(false)} />
        </View>
      )}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.ground },
  app: { flex: 1, overflow: 'hidden' },
  badge: {
    alignSelf: 'center',
    justifyContent: 'center',
    height: 24,
    paddingHorizontal: 12,
    borderRadius: 12,
    backgroundColor: frosting.toast.solid,
  },
  label: { color: colors.attention, fontSize: 12 },
});
