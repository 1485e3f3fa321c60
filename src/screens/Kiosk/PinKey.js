import { Pressable, StyleSheet } from 'react-native';

import AppText from '../../components/ui/AppText';
import Icon from '../../components/ui/Icon';
import { RADIUS } from '../../constants/theme';
import common from '../../styles/common';
import { useThemedStyles } from '../../styles/useTheme';

/** A key of the PinPad. It shows `icon` when there is one, else `label`. */
export default function PinKey({ label, icon, size, disabled, onPress }) {
  const styles = useThemedStyles(createStyles);

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        common.center,
        styles.key,
        !icon && styles.digit,
        { width: size, height: size },
        disabled && common.dimmed,
        pressed && styles.pressed,
      ]}
    >
      {icon ? (
        <Icon name={icon} size={26} color="textSecondary" />
      ) : (
        <AppText variant="title" maxFontSizeMultiplier={1.2} style={styles.label}>
          {label}
        </AppText>
      )}
    </Pressable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    key: { borderRadius: RADIUS.full },
    digit: { borderWidth: 1, borderColor: colors.cardOutline, backgroundColor: colors.surface },
    pressed: { backgroundColor: colors.tint },
    label: { fontWeight: '600', letterSpacing: 0 },
  });
