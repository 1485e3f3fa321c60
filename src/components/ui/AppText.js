import { StyleSheet, Text } from 'react-native';

import { MAX_FONT_SCALE, TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../styles/useTheme';

const SECONDARY_VARIANTS = ['label', 'secondary', 'section'];

/** `variant` is a key of TYPOGRAPHY, and `color` the name of a theme color. */
export default function AppText({ variant = 'body', color, style, ...props }) {
  const { colors } = useTheme();
  const colorName = color ?? (SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'text');

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], { color: colors[colorName] }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create(TYPOGRAPHY);
