import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import IconButton from '../../components/ui/IconButton';
import TextField from '../../components/ui/TextField';
import { MAX_OPTION_COUNT } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import { MIN_OPTION_COUNT } from '../../lib/questionSet';

/** The options of a choice question. `errors` has a message by index, and `inputsRef` receives the inputs by index. */
export default function OptionFields({ options, errors, inputsRef, onChange }) {
  const [addedIndex, setAddedIndex] = useState();

  function addOption() {
    setAddedIndex(options.length);
    onChange([...options, '']);
  }

  return (
    <View style={styles.fields}>
      <AppText variant="label">Options</AppText>
      {options.map((option, index) => {
        const isLast = index === options.length - 1;
        return (
          <TextField
            key={index}
            ref={(input) => {
              inputsRef.current[index] = input;
            }}
            aria-label={`Option ${index + 1}`}
            placeholder={`Option ${index + 1}`}
            value={option}
            error={errors[index]}
            onChangeText={(text) => onChange(options.map((other, otherIndex) => (otherIndex === index ? text : other)))}
            autoFocus={index === addedIndex}
            returnKeyType={isLast ? 'done' : 'next'}
            submitBehavior="submit"
            onSubmitEditing={() => (isLast ? Keyboard.dismiss() : inputsRef.current[index + 1].focus())}
            trailing={
              options.length > MIN_OPTION_COUNT && (
                <IconButton
                  icon="remove-circle-outline"
                  label={`Remove option ${index + 1}`}
                  variant="bare"
                  onPress={() => onChange(options.filter((_, otherIndex) => otherIndex !== index))}
                />
              )
            }
          />
        );
      })}
      {options.length < MAX_OPTION_COUNT ? (
        <Button label="Add an option" icon="add" variant="tinted" onPress={addOption} />
      ) : (
        <AppText variant="secondary">A question can have up to {MAX_OPTION_COUNT} options.</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
});
