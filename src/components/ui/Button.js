import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/theme';
import common from '../../styles/common';
import { useTheme } from '../../styles/useTheme';

const VARIANTS = {
  solid: { background: 'primary', border: 'primary', color: 'onPrimary', isLarge: true },
  destructive: { background: 'danger', border: 'danger', color: 'onPrimary', isLarge: true },
  tinted: { background: 'tint', border: 'tintOutline', color: 'accent' },
  plain: { background: 'surface', border: 'outline', color: 'text' },
  danger: { background: 'dangerTint', border: 'dangerTint', color: 'danger' },
  text: { background: 'transparent', border: 'transparent', color: 'accent' },
};

/** `solid` is a screen's one main action. Other props go to the Pressable. */
export default function Button({ label, icon, variant = 'solid', isBusy = false, disabled = false, style, ...props }) {
  const { colors } = useTheme();
  const { background, border, color, isLarge } = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={({ pressed }) => [
        styles.button,
        isLarge && styles.large,
        { backgroundColor: colors[background], borderColor: colors[border] },
        disabled && common.dimmed,
        pressed && common.pressed,
        style,
      ]}
      {...props}
    >
      {isBusy ? <ActivityIndicator color={colors[color]} /> : icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="strong" color={color} style={[styles.label, isLarge && styles.largeLabel]}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  large: { minHeight: 52, paddingHorizontal: SPACING.xl },
  label: { flexShrink: 1, textAlign: 'center' },
  largeLabel: { fontSize: 16 },
});
