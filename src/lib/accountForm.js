import { INVALID_EMAIL_MESSAGE } from './errorMessages';
import { checkText, cleanEmail, cleanLine, isEmail } from './text';
import { MAX_EMAIL_LENGTH, MAX_NAME_LENGTH } from '../constants/limits';

const FIELD_RULES = {
  name: {
    clean: cleanLine,
    check: (name) => checkText(name, { maxLength: MAX_NAME_LENGTH, requiredMessage: 'Enter your name.' }),
  },
  email: {
    clean: cleanEmail,
    check: (email) =>
      checkText(email, { maxLength: MAX_EMAIL_LENGTH, requiredMessage: 'Enter your email.' }) ??
      (isEmail(email) ? undefined : INVALID_EMAIL_MESSAGE),
  },
  password: {
    clean: (password) => password,
    check: (password) => (password === '' ? 'Enter your password.' : undefined),
  },
};

/** Cleans and checks any of `name`, `email` and `password`. `errors` has a message for each invalid one. */
export function validateAccountFields(fields) {
  const values = {};
  const errors = {};
  for (const [name, text] of Object.entries(fields)) {
    values[name] = FIELD_RULES[name].clean(text);
    const message = FIELD_RULES[name].check(values[name]);
    if (message) errors[name] = message;
  }
  return { values, errors };
}
