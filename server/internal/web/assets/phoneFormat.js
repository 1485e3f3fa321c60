// Formats the phone number as it is typed, by the chosen country's rules from the server.
// It changes only punctuation; the server validates the number.
const MAX_DIGIT_COUNT = 17;
const MIN_DIGIT_COUNT = 4;
const NATIONAL_NUMBER_PATTERN = /^[\d\s().-]*$/;

const input = document.getElementById('phone');
const select = document.getElementById('phoneCountry');
const rulesByCountry = new Map();
let previousDigits = extractDigits(input.value);

function extractDigits(text) {
  return text.replace(/\D/g, '');
}

// Returns the index that follows the digitCount-th digit of text.
function findDigitEnd(text, digitCount) {
  return text.match(`^(\\D*\\d){0,${digitCount}}`)[0].length;
}

// Returns the number with and without the format's prefix rule, padded until it fits the pattern.
function listCandidates({ leadingDigits, pattern, template, prefixRule }, prefix, number) {
  if (!number.match(`^(?:${leadingDigits})`)) return [];
  const fullPattern = new RegExp(`^${pattern}$`);
  const prefixedTemplate = template.replace(/\$\d/, (group) => (prefixRule || '$1').replace('$1', () => group));
  for (let padded = number; padded.length <= MAX_DIGIT_COUNT; padded += '0') {
    if (fullPattern.test(padded)) {
      return [
        padded.replace(fullPattern, prefixedTemplate),
        `${prefix} ${padded.replace(fullPattern, template)}`.trim(),
      ];
    }
  }
  return [];
}

function formatDigits(digits, { nationalPrefix, formats }) {
  if (digits.length < MIN_DIGIT_COUNT) return digits;
  const prefix = digits.startsWith(nationalPrefix) ? nationalPrefix : '';
  const formatted = formats
    .flatMap((format) => listCandidates(format, prefix, digits.slice(prefix.length)))
    .find((text) => extractDigits(text).startsWith(digits));
  return formatted?.slice(0, findDigitEnd(formatted, digits.length)) ?? digits;
}

function formatInput(event) {
  const rules = rulesByCountry.get(select.value);
  let digits = extractDigits(input.value);
  if (rules && NATIONAL_NUMBER_PATTERN.test(input.value)) {
    let caretDigitCount = extractDigits(input.value.slice(0, input.selectionStart)).length;
    // Backspace on punctuation removes the digit before it.
    if (event?.inputType === 'deleteContentBackward' && digits === previousDigits && caretDigitCount > 0) {
      caretDigitCount -= 1;
      digits = digits.slice(0, caretDigitCount) + digits.slice(caretDigitCount + 1);
    }
    input.value = formatDigits(digits, rules);
    const caretIndex = findDigitEnd(input.value, caretDigitCount);
    if (document.activeElement === input) input.setSelectionRange(caretIndex, caretIndex);
  }
  previousDigits = digits;
}

async function loadRules() {
  const country = select.value;
  if (!rulesByCountry.has(country)) {
    // Without a connection the number stays as it is typed.
    const rules = await fetch(`/phone-formats/${country}`)
      .then((response) => response.json())
      .catch(() => null);
    if (rules?.formats) rulesByCountry.set(country, rules);
  }
  formatInput();
}

input.addEventListener('input', formatInput);
select.addEventListener('change', loadRules);
// The browser restores the select's value after the scripts have run.
window.addEventListener('pageshow', loadRules);

loadRules();
