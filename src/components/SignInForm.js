import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import FormField from './FormField';
import PhoneField from './PhoneField';
import QuestionField from './QuestionField';
import AppText from './ui/AppText';
import Button from './ui/Button';
import Checkbox from './ui/Checkbox';
import FieldError from './ui/FieldError';
import TextField from './ui/TextField';
import VisitorEmailField from './VisitorEmailField';
import { PRIVATE_INPUT_PROPS } from '../constants/privateInput';
import { RADIUS, SPACING } from '../constants/theme';
import { useAgent } from '../hooks/useAgent';
import useExclusiveAction from '../hooks/useExclusiveAction';
import { createFormStore } from '../lib/formStore';
import { getDeviceCountry } from '../lib/phone';
import { getConsentText, MISSING_CONTACT_MESSAGE, validateSignIn } from '../lib/signInForm';
import common from '../styles/common';
import { useThemedStyles } from '../styles/useTheme';

const NEXT_INPUT_PROPS = { ...PRIVATE_INPUT_PROPS, returnKeyType: 'next', submitBehavior: 'submit' };
const NAME_FIELDS = [
  { name: 'firstName', label: 'First name', nextName: 'lastName' },
  { name: 'lastName', label: 'Last name', nextName: 'email' },
];

/**
 * The visitor's form, without a scroller. Mount it again for the next visitor.
 *
 * - `onSubmit(values)` receives the visitor's valid fields, with the consent wording and notice that were shown.
 * - `onInvalid(view)` receives the view of the first field with an error.
 * - `onEdit()` runs after each change.
 * - `submitError` says why the last submit was not saved.
 * - `isPaused` closes the country picker, which would cover a warning.
 * - `children` go above the submit button.
 */
export default function SignInForm({
  questions,
  notice,
  defaultCountry,
  submitError,
  isPaused = false,
  onSubmit,
  onInvalid,
  onEdit,
  children,
}) {
  const styles = useThemedStyles(createStyles);
  const consentText = getConsentText(useAgent());
  const [store] = useState(() => {
    const phone = { country: defaultCountry ?? getDeviceCountry(), text: '' };
    return createFormStore({ firstName: '', lastName: '', email: '', phone, consent: false });
  });
  const [fieldViews] = useState(() => new Map());
  const [inputs] = useState(() => new Map());
  const [, runAction] = useExclusiveAction();

  useEffect(() => onEdit && store.subscribe(onEdit), [onEdit, store]);

  const getFieldProps = (name) => ({ store, name, ref: (view) => void fieldViews.set(name, view) });
  const getInputProps = (name, nextName) => ({
    ...NEXT_INPUT_PROPS,
    ref: (input) => void inputs.set(name, input),
    onSubmitEditing: () => (nextName ? inputs.get(nextName).focus() : Keyboard.dismiss()),
  });

  function changePhone(phone) {
    store.setValue('phone', phone);
    const errors = store.getErrors();
    if (phone.text && errors.email === MISSING_CONTACT_MESSAGE) store.setErrors({ ...errors, email: undefined });
  }

  async function submitForm() {
    Keyboard.dismiss();
    const { values, errors } = validateSignIn(questions, store.getValues());
    store.setErrors(errors);
    const [firstInvalidName] = Object.keys(errors);
    if (firstInvalidName) return onInvalid?.(fieldViews.get(firstInvalidName));
    await onSubmit({ ...values, consentText, noticeText: notice || undefined });
  }

  return (
    <View style={styles.form}>
      <View style={common.fieldRow}>
        {NAME_FIELDS.map(({ name, label, nextName }) => (
          <FormField key={name} {...getFieldProps(name)} style={common.grow}>
            {({ onChange, ...field }) => (
              <TextField
                {...getInputProps(name, nextName)}
                {...field}
                label={label}
                onChangeText={onChange}
                autoCapitalize="words"
              />
            )}
          </FormField>
        ))}
      </View>
      <FormField {...getFieldProps('email')}>
        {(field) => <VisitorEmailField {...getInputProps('email', 'phone')} {...field} label="Email" />}
      </FormField>
      <FormField {...getFieldProps('phone')}>
        {(field) => (
          <PhoneField
            {...getInputProps('phone')}
            {...field}
            label="Phone"
            onChange={changePhone}
            editable={!isPaused}
            returnKeyType="done"
          />
        )}
      </FormField>
      {questions.map((question) => (
        <FormField key={question.id} {...getFieldProps(question.id)}>
          {(field) => <QuestionField question={question} {...field} />}
        </FormField>
      ))}
      {notice ? (
        <View style={styles.notice}>
          <AppText variant="section">Please note</AppText>
          <AppText variant="secondary">{notice}</AppText>
        </View>
      ) : null}
      <FormField store={store} name="consent">
        {({ value, onChange }) => (
          <Checkbox label={consentText} labelVariant="secondary" isChecked={value} onChange={onChange} />
        )}
      </FormField>
      {children}
      <FieldError message={submitError} />
      <Button label="Sign in" onPress={() => runAction('submit', submitForm)} />
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    form: { gap: 14 },
    notice: {
      gap: SPACING.xs,
      padding: SPACING.md,
      borderRadius: RADIUS.control,
      backgroundColor: colors.surfaceMuted,
    },
  });
