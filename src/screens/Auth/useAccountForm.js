import { useRef, useState } from 'react';

import useRequestRunner from './useRequestRunner';
import { validateAccountFields } from '../../lib/accountForm';
import { describeError, describeFieldErrors } from '../../lib/errorMessages';

/**
 * A form of any of `name`, `email` and `password`. `onSubmit` receives the cleaned values. What it throws is shown on
 * the field that it is about, or else becomes `errorMessage`.
 */
export default function useAccountForm(initialValues, onSubmit) {
  const [values, setValues] = useState(initialValues);
  const [inputErrors, setInputErrors] = useState({});
  const inputs = useRef({});
  const runner = useRequestRunner();

  const fieldNames = Object.keys(values);
  const serverErrors = runner.error ? describeFieldErrors(runner.error) : {};
  const hasServerFieldError = fieldNames.some((name) => serverErrors[name]);

  function submitForm() {
    const { values: cleanValues, errors } = validateAccountFields(values);
    const invalidName = fieldNames.find((name) => errors[name]);
    setInputErrors(errors);
    if (invalidName) inputs.current[invalidName]?.focus();
    else runner.runRequest('submit', () => onSubmit(cleanValues));
  }

  /** Returns a TextField's props. The return key moves to the next field, and submits in the last one. */
  function getFieldProps(name) {
    const nextName = fieldNames[fieldNames.indexOf(name) + 1];
    return {
      ref: (input) => {
        inputs.current[name] = input;
      },
      value: values[name],
      error: inputErrors[name] ?? serverErrors[name],
      onChangeText(text) {
        setValues((current) => ({ ...current, [name]: text }));
        setInputErrors((current) => ({ ...current, [name]: undefined }));
        runner.clearError();
      },
      returnKeyType: nextName ? 'next' : 'go',
      submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: nextName ? () => inputs.current[nextName]?.focus() : submitForm,
    };
  }

  return {
    values,
    getFieldProps,
    submitForm,
    runner,
    isSubmitting: runner.runningName === 'submit',
    errorMessage: runner.error && !hasServerFieldError ? describeError(runner.error) : undefined,
  };
}
