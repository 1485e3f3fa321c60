import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import PhoneField from '../../components/PhoneField';
import TextField from '../../components/ui/TextField';
import { PRIVATE_INPUT_PROPS } from '../../constants/privateInput';
import common from '../../styles/common';

const NEXT_INPUT_PROPS = { ...PRIVATE_INPUT_PROPS, returnKeyType: 'next', submitBehavior: 'submit' };

/** The visitor's name, email and phone. `ref` gets `focusField(name)`, which returns whether `name` is one of them. */
export default function ContactFields({ form, errors, onChange, ref }) {
  const firstNameRef = useRef(null);
  const lastNameRef = useRef(null);
  const emailRef = useRef(null);
  const phoneRef = useRef(null);

  function focusField(name) {
    const inputRefs = { firstName: firstNameRef, lastName: lastNameRef, email: emailRef, phone: phoneRef };
    inputRefs[name]?.current.focus();
    return name in inputRefs;
  }

  useImperativeHandle(ref, () => ({ focusField }));

  const getTextProps = (name) => ({
    ...NEXT_INPUT_PROPS,
    value: form[name],
    error: errors[name],
    onChangeText: (text) => onChange(name, text),
  });

  return (
    <>
      <View style={common.fieldRow}>
        <TextField
          {...getTextProps('firstName')}
          ref={firstNameRef}
          label="First name"
          autoCapitalize="words"
          onSubmitEditing={() => focusField('lastName')}
          style={common.grow}
        />
        <TextField
          {...getTextProps('lastName')}
          ref={lastNameRef}
          label="Last name"
          autoCapitalize="words"
          onSubmitEditing={() => focusField('email')}
          style={common.grow}
        />
      </View>
      <TextField
        {...getTextProps('email')}
        ref={emailRef}
        label="Email"
        keyboardType="email-address"
        autoCapitalize="none"
        onSubmitEditing={() => focusField('phone')}
      />
      <PhoneField
        {...PRIVATE_INPUT_PROPS}
        ref={phoneRef}
        label="Phone"
        value={form.phone}
        error={errors.phone}
        onChange={(phone) => onChange('phone', phone)}
        returnKeyType="done"
      />
    </>
  );
}
