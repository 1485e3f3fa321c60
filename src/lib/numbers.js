const MULTIPLIERS = { k: 1e3, thousand: 1e3, m: 1e6, mm: 1e6, mil: 1e6, million: 1e6 };
const GROUPED_FORMATS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{1,2}))?$/,
  /^([1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/,
  /^([1-9]\d{0,2}(?:\.\d{3}){2,})$/,
];
// "729.000" may be 729 or 729,000; "729,00" may have lost a zero; "1,485M" may be 1.485M.
const AMBIGUOUS_FORMAT = /^\d{1,3}\.\d{3}$|^\d[\d,]*,\d{1,2}$|^\d{1,3},\d{3}$/;

/** Lower-cases `text`, and turns full-width digits, "½" and unusual spaces into plain characters. */
export function normalizeNumberText(text) {
  return text.replace(/[¼½¾]/g, ' $&').normalize('NFKC').replace('⁄', '/').replace(/\s+/g, ' ').trim().toLowerCase();
}

function parseGroupedNumber(digits) {
  const match = GROUPED_FORMATS.map((format) => format.exec(digits)).find(Boolean);
  return match && Number(`${match[1].replace(/\D/g, '')}.${match[2] ?? 0}`);
}

function parseDigits(digits, multiplier) {
  if (multiplier === 1) return /^\d+(\.\d{0,2})?$/.test(digits) ? Number(digits) : parseGroupedNumber(digits);
  if (/^\d*\.?\d+$|^\d+,\d{1,2}$/.test(digits)) return Number(digits.replace(',', '.'));
  return multiplier === MULTIPLIERS.k ? parseGroupedNumber(digits) : undefined;
}

/** Reads normalized `text` such as "729,000" or "1.5m". Returns `{ value }` or `{ isAmbiguous }`. */
export function parseAmount(text) {
  const [, digits, suffix] = /^(.*?) ?(k|thousand|mm?|mil|million)?$/.exec(text);
  const multiplier = MULTIPLIERS[suffix] ?? 1;
  const number = parseDigits(digits, multiplier);
  return number === undefined ? { isAmbiguous: AMBIGUOUS_FORMAT.test(digits) } : { value: number * multiplier };
}
