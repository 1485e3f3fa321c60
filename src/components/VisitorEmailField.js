import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from './ui/Button';
import TextField from './ui/TextField';
import { PRIVATE_EMAIL_KEYBOARD } from '../constants/privateInput';
import { SPACING } from '../constants/theme';
import { suggestEmail } from '../lib/emailSuggestion';

// "gmail.co" is one edit from "gmail.com", so the suggestion waits for a pause in typing.
const SUGGESTION_DELAY_MS = 600;

/** An email field that offers to correct a mistyped common domain. Other props go to the TextField. */
export default function VisitorEmailField({ value, onChange, ...fieldProps }) {
  const suggestion = suggestEmail(value);
  const [debouncedSuggestion, setDebouncedSuggestion] = useState();

  useEffect(() => {
    if (suggestion === debouncedSuggestion) return undefined;
    const timer = setTimeout(() => setDebouncedSuggestion(suggestion), SUGGESTION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [debouncedSuggestion, suggestion]);

  return (
    <>
      <TextField
        value={value}
        onChangeText={onChange}
        keyboardType={PRIVATE_EMAIL_KEYBOARD}
        autoCapitalize="none"
        {...fieldProps}
      />
      {suggestion && suggestion === debouncedSuggestion ? (
        <Button
          variant="tinted"
          label={`Did you mean ${suggestion}?`}
          onPress={() => onChange(suggestion)}
          style={styles.suggestion}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  suggestion: { marginTop: SPACING.sm },
});
