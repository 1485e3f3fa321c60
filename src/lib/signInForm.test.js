import { suggestEmail } from './emailSuggestion';
import { getConsentText, validateAnswers, validateContact } from './signInForm';
import emailCases from '../../server/testdata/email-addresses.json';
import emailSuggestionCases from '../../server/testdata/email-suggestions.json';
import nameCases from '../../server/testdata/names.json';
import { buildQuestion } from '../../test/records';

const validateFields = (overrides) =>
  validateContact({
    firstName: 'Maya',
    lastName: 'Okafor',
    email: 'maya@example.com',
    phone: { country: 'US', text: '' },
    ...overrides,
  });

/** Returns the stored value of `field`, or null when the form refuses `input`. */
function getStoredValue(field, input) {
  const { values, errors } = validateFields({ [field]: input });
  return errors[field] ? null : values[field];
}

test.each(nameCases)('stores the name $input as $expected', ({ input, expected }) => {
  expect([getStoredValue('firstName', input), getStoredValue('lastName', input)]).toEqual([expected, expected]);
});

test.each(emailCases)('stores the email $input as $expected', ({ input, expected }) => {
  expect(getStoredValue('email', input)).toBe(expected);
});

test('accepts a phone number without an email', () => {
  expect(validateFields({ email: ' ', phone: { country: 'DE', text: '030 1234567' } })).toStrictEqual({
    values: { firstName: 'Maya', lastName: 'Okafor', phoneE164: '+49301234567' },
    errors: {},
  });
});

test('requires an email or a phone number', () => {
  expect(validateFields({ email: '' }).errors).toEqual({ email: 'Please enter an email or a phone number.' });
});

test('refuses an invalid phone number beside a valid email', () => {
  expect(Object.keys(validateFields({ phone: { country: 'DE', text: '123' } }).errors)).toEqual(['phone']);
});

test('names the limit of a name and an email that are too long', () => {
  const { errors } = validateFields({ firstName: 'a'.repeat(101), email: `${'a'.repeat(250)}@example.com` });

  expect(errors).toEqual({ firstName: 'Use at most 100 characters.', email: 'Use at most 254 characters.' });
});

test.each([
  ['yes_no', undefined],
  ['text', ' \n '],
  ['single', 'Removed option'],
  ['multi', []],
  ['multi', 'Pool'],
])('treats the %s value %j as unanswered', (type, value) => {
  const question = buildQuestion({ type, options: ['Pool'], required: true });

  expect(validateAnswers([question], { [question.id]: value })).toStrictEqual({
    answers: {},
    errors: { [question.id]: 'Please answer this question.' },
  });
});

test.each([
  ['yes_no', false, false],
  ['text', ' Two\r\nlines ', 'Two\nlines'],
  ['single', 'Yard', 'Yard'],
  ['multi', ['Yard', 'Pool'], ['Pool', 'Yard']],
])('stores the %s value %j as %j', (type, value, expected) => {
  const question = buildQuestion({ type, options: ['Pool', 'Yard'], required: true });

  expect(validateAnswers([question], { [question.id]: value })).toEqual({
    answers: { [question.id]: expected },
    errors: {},
  });
});

test('names the limit of a text answer that is too long', () => {
  const question = buildQuestion({ type: 'text' });

  const { errors } = validateAnswers([question], { [question.id]: 'a'.repeat(2001) });

  expect(errors).toEqual({ [question.id]: 'Use at most 2,000 characters.' });
});

test('omits a missing brokerage from the consent wording', () => {
  expect(getConsentText({ name: 'Dana' })).toMatch(/^Dana may email me/);
});

test.each(emailSuggestionCases)('suggests for $input the address $expected', ({ input, expected }) => {
  expect(suggestEmail(input) ?? null).toBe(expected);
});
