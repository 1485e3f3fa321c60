import { Pressable, StyleSheet } from 'react-native';

import AppText from './AppText';
import Field from './Field';
import Icon from './Icon';
import { SPACING } from '../../constants/theme';
import common from '../../styles/common';

/** A field that opens a picker. `value` is the text to show. */
export default function SelectField({ label, value, placeholder, icon = 'chevron-down', onPress, ...fieldProps }) {
  const text = value || placeholder;

  return (
    <Field label={label} {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${label}: ${text}`}
        onPress={onPress}
        style={({ pressed }) => [styles.button, pressed && common.dimmed]}
      >
        <AppText variant="input" color={value ? 'text' : 'textPlaceholder'} numberOfLines={1} style={common.grow}>
          {text}
        </AppText>
        <Icon name={icon} size={18} color="textSecondary" />
      </Pressable>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
  },
});
