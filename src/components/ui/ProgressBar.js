import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { useThemedStyles } from '../../styles/useTheme';

export default function ProgressBar({ fraction, label }) {
  const styles = useThemedStyles(createStyles);
  const percent = Math.round(Math.min(fraction, 1) * 100);

  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      accessible
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    track: { height: 6, borderRadius: RADIUS.full, backgroundColor: colors.surfaceMuted, overflow: 'hidden' },
    bar: { height: '100%', borderRadius: RADIUS.full, backgroundColor: colors.primary },
  });
