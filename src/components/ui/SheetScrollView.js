import { useRef } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';

import { GUTTER, SPACING } from '../../constants/theme';

/** The content of a Sheet. When the keyboard shrinks it, it scrolls the focused field back into view. */
export default function SheetScrollView({ isKeyboardVisible, children }) {
  const scrollView = useRef(null);
  const contentView = useRef(null);

  function revealFocusedInput({ nativeEvent: { layout } }) {
    if (!isKeyboardVisible) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentView.current, (_left, top, _width, height) =>
      scrollView.current?.scrollTo({ y: Math.max(0, top + height + SPACING.xxl - layout.height) }),
    );
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}
      style={styles.scrollView}
    >
      <View ref={contentView} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingBottom: SPACING.xs },
});
