import { parsePhone } from './phone';
import { checkText, cleanEmail, cleanLine, cleanMultiline, isEmail } from './text';
import { MAX_ANSWER_LENGTH, MAX_EMAIL_LENGTH, MAX_NAME_LENGTH } from '../constants/limits';

export const MISSING_CONTACT_MESSAGE = 'Please enter an email or a phone number.';

const omitUndefined = (object) => Object.fromEntries(Object.entries(object).filter(([, value]) => value !== undefined));

function checkEmail(email, hasPhone) {
  if (email === '') return hasPhone ? undefined : MISSING_CONTACT_MESSAGE;
  return (
    checkText(email, { maxLength: MAX_EMAIL_LENGTH }) ??
    (isEmail(email) ? undefined : 'Please enter an email like name@example.com.')
  );
}

/** `input.phone` is the `{ country, text }` of a PhoneField. `errors` maps a field of `input` to its message. */
export function validateContact(input) {
  const firstName = cleanLine(input.firstName);
  const lastName = cleanLine(input.lastName);
  const email = cleanEmail(input.email);
  const hasPhone = cleanLine(input.phone.text) !== '';
  const phoneE164 = parsePhone(input.phone.text, input.phone.country) ?? undefined;

  return {
    values: omitUndefined({ firstName, lastName, email: email || undefined, phoneE164 }),
    errors: omitUndefined({
      firstName: checkText(firstName, { maxLength: MAX_NAME_LENGTH, requiredMessage: 'Please enter your first name.' }),
      lastName: checkText(lastName, { maxLength: MAX_NAME_LENGTH, requiredMessage: 'Please enter your last name.' }),
      email: checkEmail(email, hasPhone),
      phone: hasPhone && !phoneE164 ? 'Please check this number and its country.' : undefined,
    }),
  };
}

/** Returns undefined for an empty answer, and for one that no longer fits a question edited meanwhile. */
function cleanAnswer({ type, options }, value) {
  switch (type) {
    case 'yes_no':
      return typeof value === 'boolean' ? value : undefined;
    case 'single':
      return options.includes(value) ? value : undefined;
    case 'multi': {
      const choices = Array.isArray(value) ? options.filter((option) => value.includes(option)) : [];
      return choices.length > 0 ? choices : undefined;
    }
    default:
      return (typeof value === 'string' && cleanMultiline(value)) || undefined;
  }
}

function checkAnswer(question, answer) {
  if (answer === undefined) return question.required ? 'Please answer this question.' : undefined;
  return question.type === 'text' ? checkText(answer, { maxLength: MAX_ANSWER_LENGTH }) : undefined;
}

/** `input`, `answers` and `errors` are keyed by question id. A skipped question has no answer. */
export function validateAnswers(questions, input) {
  const answers = {};
  const errors = {};
  for (const question of questions) {
    answers[question.id] = cleanAnswer(question, input[question.id]);
    errors[question.id] = checkAnswer(question, answers[question.id]);
  }
  return { answers: omitUndefined(answers), errors: omitUndefined(errors) };
}

/** `input` holds the contact fields, `consent` and a value per question id. `errors` is in the form's order. */
export function validateSignIn(questions, input) {
  const contact = validateContact(input);
  const { answers, errors } = validateAnswers(questions, input);
  return { values: { ...contact.values, answers, consent: input.consent }, errors: { ...contact.errors, ...errors } };
}

export function getConsentText({ name, brokerage }) {
  const sender = brokerage ? `${name} of ${brokerage}` : name || 'The host';
  return `${sender} may email me about this home and similar ones. I can unsubscribe at any time.`;
}
