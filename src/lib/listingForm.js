import { formatPrice } from './listing';
import { normalizeNumberText, parseAmount } from './numbers';
import { parsePrice } from './price';
import { checkText, cleanLine, cleanMultiline, formatNumber } from './text';
import { MAX_LABEL_LENGTH, MAX_LONG_TEXT_LENGTH } from '../constants/limits';

const MAX_ROOM_COUNT = 100;
const MAX_AREA_SQFT = 10_000_000;
const BED_UNIT = / ?(bed(room)?s?|bdrms?|bds?|br)\.?$/;
const BATH_UNIT = / ?(bath(room)?s?|ba)\.?$/;
const AREA_UNIT = / ?(sq\.? ?f(ee)?t|square f(ee|oo)t|sf|ft2?)\.?$/;
const OTHER_AREA_UNIT = /\d ?(m2?|sq\.? ?m|square met(er|re)s?|acres?|ac)$/;

function parseRoomCount(text, unit, example) {
  const number = normalizeNumberText(text).replace(unit, '');
  const fraction = /^(?:(\d+)[ -])?(1\/2|[13]\/4)$/.exec(number);
  if (!fraction && !/^(\d+[.,]?|\d*[.,]\d{1,2})$/.test(number)) return { error: `Enter a number, like ${example}.` };

  const [numerator, denominator] = fraction?.[2].split('/') ?? [];
  const value = fraction ? Number(fraction[1] ?? 0) + numerator / denominator : Number(number.replace(',', '.'));
  return value > MAX_ROOM_COUNT ? { error: `Enter at most ${MAX_ROOM_COUNT}.` } : { value };
}

function parseArea(text) {
  const normalizedText = normalizeNumberText(text);
  if (OTHER_AREA_UNIT.test(normalizedText)) return { error: 'Enter the area in square feet.' };
  const { value, isAmbiguous } = parseAmount(normalizedText.replace(AREA_UNIT, ''));
  if (isAmbiguous) return { error: 'This could mean two sizes. Write it in full, like 1,840.' };
  if (value === undefined) return { error: 'Enter square feet, like 1,840.' };
  return value > MAX_AREA_SQFT
    ? { error: `Enter at most ${formatNumber(MAX_AREA_SQFT)}.` }
    : { value: Math.round(value) };
}

const defineText = (limits, clean = cleanLine) => ({
  parse: (text) => ({ value: clean(text) || undefined, error: checkText(clean(text), limits) }),
  format: String,
});
const defineNumber = (parse, format = String) => ({
  parse: (text) => (cleanLine(text) === '' ? {} : parse(cleanLine(text))),
  format,
});

/** In the order of the form. `parse(text)` returns `{ value?, error? }`, and `format(value)` is its inverse. */
const FIELDS = {
  address: defineText({ maxLength: MAX_LABEL_LENGTH, requiredMessage: 'Enter the address.' }),
  price: defineNumber(parsePrice, formatPrice),
  areaSqft: defineNumber(parseArea, formatNumber),
  beds: defineNumber((text) => (/^studio$/i.test(text) ? { value: 0 } : parseRoomCount(text, BED_UNIT, '3'))),
  baths: defineNumber((text) => parseRoomCount(text, BATH_UNIT, '2.5')),
  description: defineText({ maxLength: MAX_LONG_TEXT_LENGTH }, cleanMultiline),
  listedBy: defineText({ maxLength: MAX_LABEL_LENGTH }),
};

/** Returns the text of each field. `listing` is undefined for a new one. */
export function formatListingFields(listing) {
  return Object.fromEntries(
    Object.entries(FIELDS).map(([name, { format }]) => {
      const value = listing?.[name] ?? undefined;
      return [name, value === undefined ? '' : format(value)];
    }),
  );
}

/** Returns `text` as the listing will show it, or unchanged when it is not valid. */
export function normalizeField(name, text) {
  const { value, error } = FIELDS[name].parse(text);
  return error || value === undefined ? text : FIELDS[name].format(value);
}

/** Returns `{ values, errors }`: the body of a putListing, and a message per invalid field in the form's order. */
export function validateListing(fields, photos) {
  const values = {};
  const errors = photos.length === 0 ? { photos: 'Add at least one photo.' } : {};
  for (const [name, { parse }] of Object.entries(FIELDS)) {
    const { value, error } = parse(fields[name]);
    if (error) errors[name] = error;
    else if (value !== undefined) values[name] = value;
  }
  return { values, errors };
}
