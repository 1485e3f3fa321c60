import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import { RADIUS, SPACING, TONES } from '../../constants/theme';
import common from '../../styles/common';
import { useTheme } from '../../styles/useTheme';

const DEFAULT_ICONS = { success: 'checkmark-circle', warning: 'warning', danger: 'alert-circle' };

/** An inline message. `children` is an optional action under it. */
export default function Banner({ message, tone = 'info', icon, children, style }) {
  const { colors } = useTheme();
  const { color, background } = TONES[tone];

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <View style={styles.row} role={tone === 'danger' ? 'alert' : undefined} aria-live="polite" accessible>
        <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle'} size={18} color={color} />
        <AppText variant="label" color={color} style={common.grow}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.control },
  row: { flexDirection: 'row', gap: SPACING.sm },
});
