import { Pressable, StyleSheet } from 'react-native';

import AppText from './ui/AppText';
import Icon from './ui/Icon';
import { SPACING } from '../constants/theme';
import common from '../styles/common';
import { useThemedStyles } from '../styles/useTheme';

const HEIGHT = 48;

/** One answer to a question. `role` is radio or checkbox. A long label wraps. */
export default function ChoiceButton({ label, role, isSelected, onPress, style }) {
  const styles = useThemedStyles(createStyles);
  const isCheckbox = role === 'checkbox';
  const color = isSelected ? 'accent' : 'textSecondary';

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isCheckbox && styles.checkbox,
        isSelected && styles.selected,
        pressed && common.pressed,
        style,
      ]}
    >
      {isCheckbox && <Icon name={isSelected ? 'checkbox' : 'square-outline'} size={18} color={color} />}
      <AppText variant="strong" color={color} style={[common.shrink, !isCheckbox && common.centerText]}>
        {label}
      </AppText>
    </Pressable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    button: {
      minHeight: HEIGHT,
      maxWidth: '100%',
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      paddingHorizontal: 10,
      paddingVertical: SPACING.sm,
      borderRadius: HEIGHT / 2,
      borderWidth: 1,
      borderColor: colors.outline,
    },
    checkbox: { justifyContent: 'flex-start', paddingHorizontal: SPACING.lg },
    selected: { borderColor: colors.primary, backgroundColor: colors.tint },
  });
