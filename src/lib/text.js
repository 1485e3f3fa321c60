// These rules mirror server/internal/validation/text.go; both pass server/testdata.
const LINE_BREAKS = /\r\n|[\r\u2028\u2029]/g;
const DROPPED_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0009\u000b-\u001f\u007f-\u009f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const EMAIL_PATTERN =
  /^[a-z0-9!#$%&'*+/=?^_`{|}~-]+(\.[a-z0-9!#$%&'*+/=?^_`{|}~-]+)*@([a-z0-9]([a-z0-9-]*[a-z0-9])?\.)+[a-z][a-z0-9-]*[a-z0-9]$/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Trims text and drops control and invisible characters. Line breaks become "\n". */
export function cleanMultiline(text = '') {
  return text.replace(LINE_BREAKS, '\n').replaceAll('\t', ' ').replace(DROPPED_CHARACTERS, '').trim();
}

export function cleanLine(text) {
  return cleanMultiline(text).replaceAll('\n', ' ');
}

export function cleanEmail(text) {
  return cleanLine(text).toLowerCase().replaceAll('’', "'");
}

/** Whether the result of cleanEmail is one deliverable address. */
export function isEmail(address) {
  return EMAIL_PATTERN.test(address);
}

/** Counts code points, as the server does. */
export function countCharacters(text) {
  return [...text].length;
}

/** Returns `text` in the form that search compares: lower case and without accents. */
export function foldText(text) {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}

/** Returns a message for the user when cleaned `text` is empty but required, or longer than `maxLength`. */
export function checkText(text, { maxLength, requiredMessage }) {
  if (text === '') return requiredMessage;
  return countCharacters(text) > maxLength ? `Use at most ${formatNumber(maxLength)} characters.` : undefined;
}

export function formatNumber(number) {
  return String(number).replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

/** Returns, for example, "1 visitor" or "1,200 visitors". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that have a value with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function getInitials(name) {
  const words = name.split(' ').filter(Boolean);
  const initialWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return initialWords.map((word) => [...word][0].toUpperCase()).join('');
}

export function getFullName({ firstName, lastName }) {
  return lastName ? `${firstName} ${lastName}` : firstName;
}
