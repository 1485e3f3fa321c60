import { Pressable, StyleSheet } from 'react-native';

import Icon from './Icon';
import { MIN_TARGET_SIZE, RADIUS } from '../../constants/theme';
import common from '../../styles/common';
import { useTheme } from '../../styles/useTheme';

const VARIANTS = {
  surface: { background: 'surface', color: 'text' },
  tinted: { background: 'tint', color: 'accent' },
  bare: { background: 'transparent', color: 'textSecondary' },
  onPhoto: { background: 'photoControl', color: 'onPhoto' },
};

/** A round button. `label` is what a screen reader announces. */
export default function IconButton({ icon, label, variant = 'surface', color, disabled, style, ...props }) {
  const { colors } = useTheme();
  const backgroundColor = colors[VARIANTS[variant].background];

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor },
        disabled && common.dimmed,
        pressed && common.pressed,
        style,
      ]}
      {...props}
    >
      <Icon name={icon} size={22} color={color ?? VARIANTS[variant].color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
