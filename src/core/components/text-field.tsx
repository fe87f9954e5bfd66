import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, fonts } from '../theme';
import { useTextScale } from '../theme/appearance';

/** A bare line of typing. Its caret, and the card around it, show the focus. */
export function TextField(
  props: TextInputProps & { ref?: Ref<TextInput> },
): ReactNode {
  return (
    <TextInput
      allowFontScaling={false}
      keyboardAppearance="dark"
      placeholderTextColor={colors.hint}
      selectionColor={colors.primary}
      style={[styles.field, { fontSize: 17 * useTextScale() }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    minHeight: 50,
    color: colors.text,
    fontFamily: fonts.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
