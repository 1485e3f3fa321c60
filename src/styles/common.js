import { StyleSheet } from 'react-native';

import { CONTENT_MAX_WIDTH, GUTTER, SPACING } from '../constants/theme';

/** Layout styles that do not depend on the theme. */
export default StyleSheet.create({
  fill: { flex: 1 },
  /** Takes the remaining width of a row, and lets its text wrap or truncate. */
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  compactRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  /** Form fields side by side. */
  fieldRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  stack: { gap: SPACING.md },
  center: { alignItems: 'center', justifyContent: 'center' },
  centerText: { textAlign: 'center' },
  /** The screen's gutter, and a centered column on a tablet. */
  column: { width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center', paddingHorizontal: GUTTER },
  pressed: { opacity: 0.85, transform: [{ scale: 0.97 }] },
  dimmed: { opacity: 0.55 },
});
