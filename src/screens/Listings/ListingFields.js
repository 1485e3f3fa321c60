import { useImperativeHandle, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import Card from '../../components/ui/Card';
import TextField from '../../components/ui/TextField';
import { normalizeField } from '../../lib/listingForm';
import common from '../../styles/common';

// The number pad on iOS has no return key, and no way to type "729k".
const NUMBER_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' });

/** `ref` gets `getInput(name)`. */
export default function ListingFields({ ref, fields, errors, onChange }) {
  const [inputs] = useState(() => new Map());
  const getInput = (name) => inputs.get(name);
  useImperativeHandle(ref, () => ({ getInput }));

  const getProps = (name, nextName) => ({
    ref: (input) => void inputs.set(name, input),
    value: fields[name],
    error: errors[name],
    onChangeText: (text) => onChange(name, text),
    ...(nextName && {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => getInput(nextName).focus(),
    }),
  });
  const getNumberProps = (name, nextName) => ({
    ...getProps(name, nextName),
    keyboardType: NUMBER_KEYBOARD,
    autoCorrect: false,
    style: common.grow,
    onBlur() {
      const text = normalizeField(name, fields[name]);
      if (text !== fields[name]) onChange(name, text);
    },
  });

  return (
    <Card style={common.stack}>
      <TextField
        label="Address"
        placeholder="Street, city"
        autoCapitalize="words"
        autoCorrect={false}
        {...getProps('address', 'price')}
      />
      <View style={common.fieldRow}>
        <TextField label="Price" placeholder="$" {...getNumberProps('price', 'areaSqft')} />
        <TextField label="Area (sq ft)" {...getNumberProps('areaSqft', 'beds')} />
      </View>
      <View style={common.fieldRow}>
        <TextField label="Beds" {...getNumberProps('beds', 'baths')} />
        <TextField label="Baths" {...getNumberProps('baths', 'description')} />
      </View>
      <TextField
        label="Description"
        placeholder="What makes this home special?"
        multiline
        inputStyle={styles.description}
        {...getProps('description')}
      />
      <TextField
        label="Listed by"
        placeholder="Name, brokerage"
        hint="Hosting a colleague’s listing? Credit them on the property page."
        autoCapitalize="words"
        returnKeyType="done"
        {...getProps('listedBy')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  description: { maxHeight: 220 },
});
