import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import { RADIUS, SPACING, TONES } from '../../constants/theme';
import { useTheme } from '../../styles/useTheme';

/** `tone` is a key of TONES. `hasDot` marks something that is live. */
export default function Badge({ label, tone = 'info', icon, hasDot = false, style }) {
  const { colors } = useTheme();
  const { color, background } = TONES[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: colors[color] }]} />}
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText variant="badge" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
  },
  dot: { width: 7, height: 7, borderRadius: RADIUS.full },
});
