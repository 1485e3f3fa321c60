import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import Field from './Field';
import { MAX_FONT_SCALE, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useTheme, useThemedStyles } from '../../styles/useTheme';

/** `leading` and `trailing` are elements inside the box. Other props, `ref` included, go to the TextInput. */
export default function TextField({
  label,
  hint,
  error,
  leading,
  trailing,
  style,
  boxStyle,
  inputStyle,
  onLayout,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      isFocused={isFocused}
      style={style}
      boxStyle={boxStyle}
      onLayout={onLayout}
    >
      {leading}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textPlaceholder}
        cursorColor={colors.primary}
        style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </Field>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    input: {
      ...TYPOGRAPHY.input,
      flex: 1,
      minWidth: 0,
      minHeight: 48,
      paddingHorizontal: 14,
      color: colors.text,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    multiline: { minHeight: 112, paddingTop: SPACING.md, paddingBottom: SPACING.md, textAlignVertical: 'top' },
  });
