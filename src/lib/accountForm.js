import { INVALID_EMAIL_MESSAGE } from './errorMessages';
import { checkText, cleanEmail, cleanLine, isEmail } from './text';
import { MAX_EMAIL_LENGTH, MAX_NAME_LENGTH } from '../constants/limits';

/** Returns a message for the user when the result of cleanEmail is no address. Without `requiredMessage`, it may be empty. */
export function checkEmail(email, requiredMessage) {
  if (email === '') return requiredMessage;
  return checkText(email, { maxLength: MAX_EMAIL_LENGTH }) ?? (isEmail(email) ? undefined : INVALID_EMAIL_MESSAGE);
}

export const checkName = (name) => checkText(name, { maxLength: MAX_NAME_LENGTH, requiredMessage: 'Enter your name.' });

const FIELD_RULES = {
  name: { clean: cleanLine, check: checkName },
  email: { clean: cleanEmail, check: (email) => checkEmail(email, 'Enter your email.') },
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
