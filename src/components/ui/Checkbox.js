import { Pressable, StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/theme';
import common from '../../styles/common';
import { useThemedStyles } from '../../styles/useTheme';

export default function Checkbox({ label, isChecked, onChange, labelVariant = 'body' }) {
  const styles = useThemedStyles(createStyles);

  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={({ pressed }) => [styles.row, pressed && common.dimmed]}
    >
      <View style={[styles.box, isChecked && styles.checked]}>
        {isChecked && <Icon name="checkmark" size={18} color="onPrimary" />}
      </View>
      <AppText variant={labelVariant} style={common.grow}>
        {label}
      </AppText>
    </Pressable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    box: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 8,
      borderWidth: 2,
      borderColor: colors.textPlaceholder,
    },
    checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
