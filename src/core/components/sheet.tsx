import BottomSheet, {
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBorrowedFocus } from '../hooks/use-borrowed-focus';
import { useEscape } from '../hooks/use-escape';
import { colors, durations, radii, space } from '../theme';
import { Frosted } from './frosted';

interface Props {
  label: string;
  /** One height only: below its tallest, the sheet will not let content scroll. */
  height: `${number}%`;
  /** Called when the opening animation has finished. */
  onOpen?: () => void;
  onClose: () => void;
  children: ReactNode;
}

const MOTION = { duration: durations.page, easing: Easing.out(Easing.cubic) };

function Glass({ style }: BottomSheetBackgroundProps): ReactNode {
  return <Frosted surface="sheet" style={[style, styles.glass]} />;
}

function Grabber(): ReactNode {
  return <View style={styles.grabber} />;
}

/** Evaluates the sheet's libraries, which inline requires defer until first use. */
export function preloadSheet(): void {
  void BottomSheet;
}

/** A frosted sheet that slides in when mounted and closes when dragged down. */
export function Sheet(props: Props): ReactNode {
  const { label, height, onOpen, onClose, children } = props;
  const { top, left, right } = useSafeAreaInsets();
  const content = useRef<View>(null);
  const snapPoints = useMemo(() => [height], [height]);
  useEscape(onClose);
  useBorrowedFocus(content);

  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      snapPoints={snapPoints}
      topInset={top + space.small}
      enableDynamicSizing={false}
      enablePanDownToClose
      animationConfigs={MOTION}
      backgroundComponent={Glass}
      handleComponent={Grabber}
      onChange={(index) => index === 0 && onOpen?.()}
      onClose={onClose}
    >
      <View
        ref={content}
        role="dialog"
        aria-label={label}
        onAccessibilityEscape={onClose}
        tabIndex={-1}
        style={[styles.content, { paddingLeft: left, paddingRight: right }]}
      >
        {children}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  glass: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: space.medium,
    borderRadius: 3,
    backgroundColor: colors.outline,
  },
  content: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
});
