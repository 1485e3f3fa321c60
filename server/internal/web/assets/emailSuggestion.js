// Offers to correct a mistyped common domain. It never blocks the form.
const SUGGESTION_DELAY_MS = 400;
const COMMON_DOMAINS = 'gmail.com yahoo.com hotmail.com outlook.com icloud.com aol.com comcast.net verizon.net'.split(
  ' ',
);
// These exist, and are one edit away from a common domain.
const SIMILAR_DOMAINS = 'mail.com email.com ymail.com aon.com'.split(' ');

const input = document.getElementById('email');
const button = document.getElementById('email-suggestion');
let timeoutId;

// An edit is one insertion, deletion, substitution or transposition.
function isOneEditAway(typed, expected) {
  let index = 0;
  while (index < expected.length && typed[index] === expected[index]) index += 1;
  const [typedRest, expectedRest] = [typed.slice(index), expected.slice(index)];
  return (
    typedRest.slice(1) === expectedRest ||
    typedRest === expectedRest.slice(1) ||
    typedRest.slice(1) === expectedRest.slice(1) ||
    typedRest[1] + typedRest[0] + typedRest.slice(2) === expectedRest
  );
}

function suggestAddress(address) {
  const [mailbox, domain, extraPart] = address.trim().toLowerCase().split('@');
  if (!mailbox || !domain || extraPart !== undefined) return '';
  if (COMMON_DOMAINS.includes(domain) || SIMILAR_DOMAINS.includes(domain)) return '';
  const correction = COMMON_DOMAINS.find((commonDomain) => isOneEditAway(domain, commonDomain));
  return correction ? `${mailbox}@${correction}` : '';
}

function renderSuggestion() {
  button.value = suggestAddress(input.value);
  button.textContent = `Did you mean ${button.value}?`;
  button.hidden = !button.value;
}

input.addEventListener('input', () => {
  clearTimeout(timeoutId);
  timeoutId = setTimeout(renderSuggestion, SUGGESTION_DELAY_MS);
});
button.addEventListener('click', () => {
  input.value = button.value;
  input.dispatchEvent(new Event('input', { bubbles: true }));
  input.focus();
  renderSuggestion();
});
