import { Pressable, StyleSheet } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import { RADIUS, SPACING } from '../../constants/theme';
import common from '../../styles/common';
import { useThemedStyles } from '../../styles/useTheme';

// With the chip's height of 36, this makes a 44-point target.
const HIT_SLOP = { top: 4, bottom: 4 };

/** A filter or a choice. `role` is button, radio or checkbox. `hasMenu` adds a chevron. */
export default function Chip({ label, icon, isSelected = false, hasMenu = false, role = 'button', style, ...props }) {
  const styles = useThemedStyles(createStyles);
  const color = isSelected ? 'accent' : 'textSecondary';

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={HIT_SLOP}
      style={({ pressed }) => [styles.chip, isSelected && styles.selected, pressed && common.pressed, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <AppText variant="label" color={color} numberOfLines={1} style={common.shrink}>
        {label}
      </AppText>
      {hasMenu && <Icon name="chevron-down" size={15} color={color} />}
    </Pressable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    chip: {
      minHeight: 36,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      paddingHorizontal: 14,
      borderRadius: RADIUS.full,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.tint },
  });
