import { getLocales } from 'expo-localization';
import {
  AsYouType,
  getCountryCallingCode,
  isSupportedCountry,
  parseDigits,
  parseIncompletePhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';

import { cleanLine } from './text';

const FALLBACK_COUNTRY = 'US';
const LETTER_PATTERN = /[a-z]/i;

export function getDeviceCountry() {
  const { regionCode } = getLocales()[0];
  return isSupportedCountry(regionCode) ? regionCode : FALLBACK_COUNTRY;
}

/** Returns the number in E.164, or null when it is invalid. A leading "+" overrides `country`. */
export function parsePhone(text, country) {
  const number = parsePhoneNumberFromString(cleanLine(text), { defaultCountry: country, extract: false });
  return number?.isValid() ? number.number : null;
}

/** "(512) 555-0147" when the number has the device's dial code, else "+49 30 1234567". */
export function formatPhone(e164) {
  const number = e164 && parsePhoneNumberFromString(e164);
  if (!number) return e164 ?? '';
  const isDomestic = number.countryCallingCode === getCountryCallingCode(getDeviceCountry());
  return isDomestic ? number.formatNational() : number.formatInternational();
}

/** Returns the `{ country, text }` of a PhoneField. Without `e164`, the field is empty. */
export function splitPhone(e164) {
  const number = e164 && parsePhoneNumberFromString(e164);
  if (!number?.country) return { country: getDeviceCountry(), text: e164 ?? '' };
  return { country: number.country, text: number.formatNational() };
}

/** Formats an incomplete number. A valid international one sets its own country. Text with letters stays as it is. */
export function formatPhoneInput(text, country) {
  if (LETTER_PATTERN.test(text)) return { country, text };
  const characters = parseIncompletePhoneNumber(text);
  const e164 = characters.startsWith('+') && parsePhone(characters, country);
  return e164 ? splitPhone(e164) : { country, text: new AsYouType(country).input(characters) };
}

/** Formatting would restore deleted punctuation, so deleting it removes the digit before it. */
function applyDigitDeletion(previousText, text) {
  const isPunctuationDeleted =
    text.length === previousText.length - 1 &&
    !LETTER_PATTERN.test(previousText) &&
    parseIncompletePhoneNumber(text) === parseIncompletePhoneNumber(previousText);
  if (!isPunctuationDeleted) return text;
  const deletedIndex = previousText.split('').findIndex((character, index) => character !== text[index]);
  const textBefore = text.slice(0, deletedIndex);
  return parseDigits(textBefore) ? textBefore.replace(/\d(\D*)$/, '$1') + text.slice(deletedIndex) : text;
}

/** Returns the next value of a PhoneField whose input has changed to `text`. */
export function applyPhoneEdit(previousValue, text) {
  return formatPhoneInput(applyDigitDeletion(previousValue.text, text), previousValue.country);
}
