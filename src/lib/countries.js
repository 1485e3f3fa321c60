import englishNames from 'countries-list/minimal/countries.en.min.json';
import nativeNames from 'countries-list/minimal/countries.native.min.json';
import { getCountries, getCountryCallingCode } from 'libphonenumber-js/max';
import metadata from 'libphonenumber-js/metadata.max.json';

import { cleanLine, foldText } from './text';

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);
const ALIASES = { AE: ['uae'], GB: ['uk', 'great britain', 'england', 'scotland', 'wales'], US: ['usa', 'america'] };

/** Returns `{ code, name, flag, dialCode, searchNames }` for an ISO 3166 code that has a numbering plan. */
export function getCountry(code) {
  const name = englishNames[code] ?? code;
  return {
    code,
    name,
    flag: String.fromCodePoint(...[...code].map((letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET)),
    dialCode: getCountryCallingCode(code),
    searchNames: [name, nativeNames[code] ?? name, ...(ALIASES[code] ?? [])].map(foldText),
  };
}

const COUNTRIES = getCountries()
  .map(getCountry)
  .sort((first, second) => (first.searchNames[0] < second.searchNames[0] ? -1 : 1));

// Each function below returns the predicates of a search, best match first.

function listDialCodeMatchers(digits) {
  const mainCountry = metadata.country_calling_codes[digits]?.[0];
  return [
    ({ code }) => code === mainCountry,
    ({ dialCode }) => dialCode === digits,
    ({ dialCode }) => dialCode.startsWith(digits),
  ];
}

function listNameMatchers(query) {
  return [
    ({ code, searchNames }) => code === query.toUpperCase() || searchNames.includes(query),
    ({ searchNames }) => searchNames[0].startsWith(query),
    ({ searchNames }) => searchNames.some((name) => name.startsWith(query) || name.includes(` ${query}`)),
    ({ searchNames }) => searchNames.some((name) => name.includes(query)),
  ];
}

function listMatchers(query, selectedCode) {
  if (query === '' || query === '+') return [({ code }) => code === selectedCode, () => true];
  const digits = query.match(/^(?:\+|00)? ?(\d+)$/)?.[1];
  return digits ? listDialCodeMatchers(digits) : listNameMatchers(query);
}

/** Searches by name, ISO code or dial code. Without `text`, it returns every country, `selectedCode` first. */
export function searchCountries(text, selectedCode) {
  const matchers = listMatchers(foldText(cleanLine(text)), selectedCode);
  return [...new Set(matchers.flatMap((matcher) => COUNTRIES.filter(matcher)))];
}
