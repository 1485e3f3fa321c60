import { StyleSheet, View } from 'react-native';

import ChoiceButton from './ChoiceButton';
import AppText from './ui/AppText';
import FieldError from './ui/FieldError';
import TextField from './ui/TextField';
import { PRIVATE_INPUT_PROPS } from '../constants/privateInput';
import { SPACING } from '../constants/theme';
import { formatAnswer } from '../lib/answers';
import common from '../styles/common';

const YES_NO_OPTIONS = [true, false];

/** `value` is a string, a boolean or a list of strings, by the question's type; undefined while unanswered. */
export default function QuestionField({ question, value, onChange, error }) {
  const { type, label, required } = question;
  const isMultiple = type === 'multi';
  const options = type === 'yes_no' ? YES_NO_OPTIONS : question.options;
  const selection = [value ?? []].flat();

  function toggleOption(option) {
    const isSelected = selection.includes(option);
    if (isMultiple) onChange(isSelected ? selection.filter((choice) => choice !== option) : [...selection, option]);
    else onChange(isSelected && !required ? undefined : option);
  }

  return (
    <View style={styles.field}>
      <AppText variant="strong" aria-label={required ? `${label}, required` : undefined}>
        {label}
        {required && (
          <AppText variant="strong" color="danger">
            {'\u00a0*'}
          </AppText>
        )}
      </AppText>
      {type === 'text' ? (
        <TextField
          {...PRIVATE_INPUT_PROPS}
          aria-label={label}
          value={typeof value === 'string' ? value : ''}
          onChangeText={onChange}
          error={error}
          multiline
          inputStyle={styles.answer}
        />
      ) : (
        <>
          <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={common.wrap}>
            {options.map((option) => (
              <ChoiceButton
                key={String(option)}
                label={formatAnswer(option)}
                role={isMultiple ? 'checkbox' : 'radio'}
                isSelected={selection.includes(option)}
                onPress={() => toggleOption(option)}
                style={type === 'yes_no' && common.grow}
              />
            ))}
          </View>
          <FieldError message={error} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  answer: { minHeight: 72 },
});
