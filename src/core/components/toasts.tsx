import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import type { Action } from '../notify';
import { COLUMN_WIDTH, radii, space } from '../theme';
import { Announcement } from './announcement';
import { Button } from './button';
import { Frosted } from './frosted';
import { Text } from './text';

function Notice(toast: ToastConfigParams<{ action?: Action }>): ReactNode {
  const { action } = toast.props;
  if (!toast.isVisible) return null;
  return (
    <Frosted surface="toast" style={styles.notice}>
      <Announcement text={toast.text1 ?? ''} style={styles.words}>
        <Text size={15}>{toast.text1}</Text>
      </Announcement>
      {action && (
        <Button
          look="link"
          label={action.label}
          onPress={() => {
            toast.hide();
            action.onPress();
          }}
        />
      )}
    </Frosted>
  );
}

const config = {
  notice: (toast: ToastConfigParams<object>) => <Notice {...toast} />,
};

/** Where `notify` shows its notices: over the footer, clear of the first rows. */
export function Toasts(): ReactNode {
  const bottomOffset = useSafeAreaInsets().bottom + space.gutter;
  return (
    <Toast config={config} position="bottom" bottomOffset={bottomOffset} />
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter,
    maxWidth: COLUMN_WIDTH,
    marginHorizontal: space.gutter,
    paddingHorizontal: space.gutter,
    borderRadius: radii.control,
  },
  words: { flexShrink: 1, paddingVertical: space.gutter },
});
