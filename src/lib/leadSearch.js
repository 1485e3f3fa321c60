import { foldText, getFullName } from './text';

// Unicode does not decompose these letters, so foldText keeps them.
const LETTER_REPLACEMENTS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l', ı: 'i' };
const REPLACED_CHARACTERS = /[ßæœøđłı'’]/g;
const PHONE_QUERY = /^[\s()+./\u2010-\u2015-]*\d[\d\s()+./\u2010-\u2015-]*$/;
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const MAX_COUNTRY_CODE_LENGTH = 3;

const foldSearchText = (text) =>
  foldText(text).replace(REPLACED_CHARACTERS, (match) => LETTER_REPLACEMENTS[match] ?? '');

/** Returns the visitor's name and email in the form that filterLeadRows compares. */
export function buildSearchText(visitor) {
  return foldSearchText(`${getFullName(visitor)} ${visitor.email ?? ''}`);
}

/** Returns a predicate on an E.164 number. Leading zeros in `digits` may be a trunk or international prefix. */
function createPhoneMatcher(digits) {
  const significantDigits = digits.replace(/^0+/, '');
  if (significantDigits === digits || significantDigits === '') return (phone) => phone.includes(digits);
  return (phone) => phone.includes(digits) || phone.lastIndexOf(significantDigits, MAX_COUNTRY_CODE_LENGTH + 1) > 0;
}

function createTermMatcher(term) {
  if (!PHONE_QUERY.test(term)) return (row) => row.searchText.includes(term);
  const matchesPhone = createPhoneMatcher(term.replace(/\D/g, ''));
  return (row) => matchesPhone(row.phoneE164) || row.searchText.includes(term);
}

function splitQuery(query) {
  const text = foldSearchText(query.replace(INVISIBLE_CHARACTERS, '')).trim();
  return PHONE_QUERY.test(text) ? [text] : text.split(/[\s,]+/).filter(Boolean);
}

/**
 * Returns the rows that match every word of `query` and every filter that is set.
 * `minRating` is 1 to 5, or 0 for the rows without a rating.
 */
export function filterLeadRows(rows, { query = '', openHouseId, minRating, isUnrepresented }) {
  const predicates = [
    openHouseId && ((row) => row.openHouseId === openHouseId),
    minRating === 0 && ((row) => row.rating === 0),
    minRating > 0 && ((row) => row.rating >= minRating),
    isUnrepresented && ((row) => row.hasBuyerAgent === false),
    ...splitQuery(query).map(createTermMatcher),
  ];
  return predicates.filter(Boolean).reduce((matchingRows, predicate) => matchingRows.filter(predicate), rows);
}
