import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import FieldError from './FieldError';
import { RADIUS, SPACING } from '../../constants/theme';
import { useThemedStyles } from '../../styles/useTheme';

/** The label, the outlined box and the message that every form control shares. */
export default function Field({ label, hint, error, isFocused = false, children, style, boxStyle, onLayout }) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={[styles.field, style]} onLayout={onLayout}>
      {label ? (
        <AppText variant="label" aria-hidden>
          {label}
        </AppText>
      ) : null}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid, boxStyle]}>
        {children}
      </View>
      <FieldError message={error} />
      {hint && !error ? <AppText variant="secondary">{hint}</AppText> : null}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    field: { gap: 6 },
    box: {
      minHeight: 50,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.inputBackground,
    },
    focused: { borderColor: colors.primary, boxShadow: `0 0 0 ${SPACING.xs - 1}px ${colors.tint}` },
    invalid: { borderColor: colors.danger },
  });
