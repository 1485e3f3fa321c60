import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import AppText from '../../components/ui/AppText';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../styles/useTheme';

const SEGMENT_INDEXES = [0, 1, 2];
const LEVELS = {
  empty: { filledCount: 0 },
  tooLong: { label: 'Too long', color: 'danger', filledCount: 3 },
  weak: { label: 'Weak', color: 'danger', filledCount: 1 },
  fair: { label: 'Fair', color: 'warning', filledCount: 2 },
  strong: { label: 'Strong', color: 'success', filledCount: 3 },
};

export default function PasswordMeter({ rating, isEmpty }) {
  const { colors } = useTheme();
  const { label, color, filledCount } = LEVELS[isEmpty ? 'empty' : rating.strength];

  useEffect(() => {
    if (label) AccessibilityInfo.announceForAccessibility(`Password strength: ${label}`);
  }, [label]);

  return (
    <View accessible>
      <View style={styles.row}>
        {SEGMENT_INDEXES.map((index) => (
          <View
            key={index}
            style={[styles.segment, { backgroundColor: colors[index < filledCount ? color : 'outline'] }]}
          />
        ))}
        {label && (
          <AppText variant="label" color={color} style={styles.label}>
            {label}
          </AppText>
        )}
      </View>
      {rating.hint && <AppText variant="secondary">{rating.hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 18, flexDirection: 'row', alignItems: 'center', gap: 6 },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.full },
  label: { minWidth: 46, marginLeft: SPACING.xs, textAlign: 'right' },
});
