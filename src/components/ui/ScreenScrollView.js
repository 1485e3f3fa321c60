import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '../../constants/theme';
import common from '../../styles/common';
import useListPadding from '../../styles/useListPadding';

// Leaves room for a field's error message and the next control above the keyboard.
export const KEYBOARD_CLEARANCE = 96;

/** A screen's scrolling column. It keeps the focused field above the keyboard. */
export default function ScreenScrollView({ contentContainerStyle, ...props }) {
  const listPadding = useListPadding();

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      style={common.fill}
      contentContainerStyle={[styles.content, listPadding, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md },
});
