import fc from 'fast-check';
import examples from 'libphonenumber-js/examples.mobile.json';

import { searchCountries } from './countries';
import { applyPhoneEdit, formatPhone, getDeviceCountry, parsePhone, splitPhone } from './phone';
import phoneCases from '../../server/testdata/phone-numbers.json';

let mockRegionCode;
jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: mockRegionCode }] }));

beforeEach(() => {
  mockRegionCode = 'US';
});

const typeCharacters = (text, country) =>
  [...text].reduce((value, character) => applyPhoneEdit(value, value.text + character), { country, text: '' });
const pressBackspace = (value) => applyPhoneEdit(value, value.text.slice(0, -1));
const extractDigits = (text) => text.replace(/\D/g, '');

test.each(phoneCases)('parses $input in $country as $expected', ({ input, country, expected }) => {
  expect(parsePhone(input, country)).toBe(expected);
});

test.each(phoneCases)('gives $expected when $input is typed or pasted in $country', ({ input, country, expected }) => {
  const values = [typeCharacters(input, country), applyPhoneEdit({ country, text: '' }, input)];

  expect(values.map((value) => parsePhone(value.text, value.country))).toEqual([expected, expected]);
});

test('formats the number as it is typed', () => {
  expect(typeCharacters('5125550147', 'US').text).toBe('(512) 555-0147');
});

test('takes the country from an international number', () => {
  expect(typeCharacters('+442079460958', 'US')).toEqual({ country: 'GB', text: '020 7946 0958' });
});

test('keeps the digits of a pasted extension out of the number', () => {
  const { text, country } = applyPhoneEdit({ country: 'DE', text: '' }, '030 1234567 ext. 12');

  expect(parsePhone(text, country)).toBe('+49301234567');
});

test('removes a digit on backspace at (415)', () => {
  expect(pressBackspace({ country: 'US', text: '(415)' }).text).toBe('41');
});

test('removes the preceding digit when punctuation in the middle is deleted', () => {
  const { text } = applyPhoneEdit({ country: 'US', text: '(512) 556-0147' }, '(512) 5560147');

  expect(extractDigits(text)).toBe('512550147');
});

test('removes exactly the last digit on every backspace', () => {
  const property = fc.property(
    fc.constantFrom('US', 'DE', 'GB', 'BR', 'IN', 'RU', 'AR'),
    fc.stringMatching(/^\d{1,12}$/),
    (country, digits) => {
      expect(extractDigits(pressBackspace(typeCharacters(digits, country)).text)).toBe(digits.slice(0, -1));
    },
  );

  fc.assert(property, { seed: 1, numRuns: 200 });
});

test('splits the example number of every country into a value that parses back to it', () => {
  for (const [exampleCountry, nationalNumber] of Object.entries(examples)) {
    const e164 = parsePhone(nationalNumber, exampleCountry);
    const { country, text } = splitPhone(e164);

    expect(parsePhone(text, country)).toBe(e164);
  }
});

test('shows the dial code only for a foreign number', () => {
  expect(['+15125550147', '+49301234567'].map(formatPhone)).toEqual(['(512) 555-0147', '+49 30 1234567']);
});

test.each([
  ['DE', 'DE'],
  ['AQ', 'US'],
  [null, 'US'],
])('uses the device region %s as the country %s', (regionCode, expectedCountry) => {
  mockRegionCode = regionCode;

  expect(getDeviceCountry()).toBe(expectedCountry);
});

test.each([
  ['Ger', 'DE'],
  [' de ', 'DE'],
  ['deutschland', 'DE'],
  ['+49', 'DE'],
  ['0049', 'DE'],
  ['1', 'US'],
  ['44', 'GB'],
  ['UK', 'GB'],
  ['México', 'MX'],
  ['', 'CA'],
])('ranks the country search "%s" with %s first', (query, expectedCode) => {
  expect(searchCountries(query, 'CA')[0].code).toBe(expectedCode);
});

test('finds no country for an unknown name', () => {
  expect(searchCountries('Atlantis')).toEqual([]);
});
