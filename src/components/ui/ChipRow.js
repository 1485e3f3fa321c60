import { ScrollView, StyleSheet } from 'react-native';

import { CONTENT_MAX_WIDTH, GUTTER, SPACING } from '../../constants/theme';

/** A row of chips that scrolls to the edges of the screen. */
export default function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 0,
    flexShrink: 0,
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: 'center',
    marginBottom: SPACING.sm,
  },
  content: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: SPACING.xs },
});
