import { checkEmail, checkName } from './accountForm';
import { parsePhone, splitPhone } from './phone';
import { checkText, cleanEmail, cleanLine } from './text';
import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH } from '../constants/limits';

/** Returns the profile form's values, keyed like the agent. `phoneE164` is the value of a PhoneField. */
export function createProfileInput(agent) {
  return {
    name: agent.name,
    brokerage: agent.brokerage ?? '',
    licenseNumber: agent.licenseNumber ?? '',
    phoneE164: splitPhone(agent.phoneE164),
    replyToEmail: agent.replyToEmail ?? '',
    officeAddress: agent.officeAddress ?? '',
  };
}

/** Returns the cleaned `{ value, error }` of each field. */
function parseProfile(input) {
  const parseText = (text, rules) => ({ value: cleanLine(text), error: checkText(cleanLine(text), rules) });
  const name = cleanLine(input.name);
  const phoneText = cleanLine(input.phoneE164.text);
  const phoneE164 = parsePhone(phoneText, input.phoneE164.country);
  const replyToEmail = cleanEmail(input.replyToEmail);

  return {
    name: { value: name, error: checkName(name) },
    brokerage: parseText(input.brokerage, { maxLength: MAX_NAME_LENGTH }),
    licenseNumber: parseText(input.licenseNumber, { maxLength: MAX_NAME_LENGTH }),
    phoneE164: {
      value: phoneE164 ?? phoneText,
      error: phoneText && !phoneE164 ? 'Check this number and its country.' : undefined,
    },
    replyToEmail: { value: replyToEmail, error: checkEmail(replyToEmail) },
    officeAddress: parseText(input.officeAddress, { maxLength: MAX_LABEL_LENGTH }),
  };
}

/**
 * Returns the `errors` and the account patch (`changes`) of the fields that differ from `initialInput`, so that a
 * save keeps what another device has changed meanwhile. A cleared field is null.
 */
export function validateProfile(input, initialInput) {
  const initialFields = parseProfile(initialInput);
  const changes = {};
  const errors = {};
  for (const [name, { value, error }] of Object.entries(parseProfile(input))) {
    if (value === initialFields[name].value) continue;
    changes[name] = value || null;
    if (error) errors[name] = error;
  }
  return { changes, errors };
}
