import { useState } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import CountrySheet from './CountrySheet';
import AppText from './ui/AppText';
import Icon from './ui/Icon';
import TextField from './ui/TextField';
import { SPACING } from '../constants/theme';
import { getCountry } from '../lib/countries';
import { applyPhoneEdit, formatPhoneInput } from '../lib/phone';
import common from '../styles/common';
import { useThemedStyles } from '../styles/useTheme';

/** `value` is `{ country, text }`. Other props go to the TextField. */
export default function PhoneField({ value, onChange, editable = true, ...fieldProps }) {
  const styles = useThemedStyles(createStyles);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { name, flag, dialCode } = getCountry(value.country);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <>
      <TextField
        value={value.text}
        onChangeText={(text) => onChange(applyPhoneEdit(value, text))}
        keyboardType="phone-pad"
        editable={editable}
        leading={
          <>
            <Pressable
              role="button"
              aria-label={`Country: ${name}, +${dialCode}`}
              disabled={!editable}
              onPress={openPicker}
              style={({ pressed }) => [styles.country, pressed && common.dimmed]}
            >
              <AppText variant="input">{`${flag} +${dialCode}`}</AppText>
              <Icon name="chevron-down" size={15} color="textSecondary" />
            </Pressable>
            <View style={styles.divider} />
          </>
        }
        {...fieldProps}
      />
      <CountrySheet
        isVisible={isPickerOpen && editable}
        value={value.country}
        onChange={(country) => onChange(formatPhoneInput(value.text, country))}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    country: {
      minHeight: 48,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      paddingLeft: 14,
      paddingRight: 10,
    },
    divider: { width: 1, height: 24, backgroundColor: colors.outline },
  });
