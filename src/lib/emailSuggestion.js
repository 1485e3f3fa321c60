import { cleanEmail } from './text';

const COMMON_DOMAINS = [
  'gmail.com',
  'yahoo.com',
  'hotmail.com',
  'outlook.com',
  'icloud.com',
  'aol.com',
  'comcast.net',
  'verizon.net',
];
// These exist, and are one edit away from a common domain.
const SIMILAR_DOMAINS = ['mail.com', 'email.com', 'ymail.com', 'aon.com'];

/** An edit is one insertion, deletion, substitution or transposition. */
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

/** Returns the address with its mistyped common domain corrected, or undefined. */
export function suggestEmail(text) {
  const [mailbox, domain, extraPart] = cleanEmail(text).split('@');
  if (!mailbox || !domain || extraPart !== undefined) return undefined;
  if (COMMON_DOMAINS.includes(domain) || SIMILAR_DOMAINS.includes(domain)) return undefined;
  const correction = COMMON_DOMAINS.find((commonDomain) => isOneEditAway(domain, commonDomain));
  return correction && `${mailbox}@${correction}`;
}
