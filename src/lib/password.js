import { describePasswordError } from './errorMessages';
import { countCharacters } from './text';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 72;
const FAIR_SCORE = 2;
const STRONG_SCORE = 3;

const HINTS_BY_WARNING = {
  userInputs: 'Leave out your name and email.',
  straightRow: 'Avoid rows of keys, like “qwerty”.',
  keyPattern: 'Avoid patterns on the keyboard.',
  simpleRepeat: 'Avoid repeats, like “aaa”.',
  extendedRepeat: 'Avoid repeats, like “abcabc”.',
  sequences: 'Avoid runs, like “abc” or “123”.',
  dates: 'Avoid dates and years.',
  recentYears: 'Avoid dates and years.',
};

let estimator;

/** Evaluates zxcvbn and its dictionaries on first use, so that they cost nothing at launch. */
export function loadPasswordEstimator() {
  if (!estimator) {
    const { ZxcvbnFactory } = require('@zxcvbn-ts/core');
    const { adjacencyGraphs, dictionary } = require('@zxcvbn-ts/language-common');
    estimator = new ZxcvbnFactory({ graphs: adjacencyGraphs, dictionary });
  }
  return estimator;
}

const rejectPassword = (hint) => ({ strength: 'weak', isAcceptable: false, hint });

/**
 * Returns `{ strength: 'weak' | 'fair' | 'strong' | 'tooLong', isAcceptable, hint? }`.
 * The words of `name` and `email` count as guessable.
 */
export function ratePassword(password, { name = '', email = '' } = {}) {
  if (countCharacters(password) < MIN_PASSWORD_LENGTH) {
    return rejectPassword(`Use at least ${MIN_PASSWORD_LENGTH} characters.`);
  }
  if (new TextEncoder().encode(password).length > MAX_PASSWORD_BYTES) {
    return { strength: 'tooLong', isAcceptable: false, hint: describePasswordError('too_long') };
  }
  const personalWords = [email, ...`doorbook ${name} ${email}`.split(/[\s@.]+/)].filter(Boolean);
  const { score, feedback } = loadPasswordEstimator().check(password, personalWords);
  if (score < FAIR_SCORE) {
    return rejectPassword(
      HINTS_BY_WARNING[feedback.warning] ?? 'This one is easy to guess. Try a few unrelated words.',
    );
  }
  if (score < STRONG_SCORE) {
    return { strength: 'fair', isAcceptable: true, hint: 'Good enough. Another word would make it strong.' };
  }
  return { strength: 'strong', isAcceptable: true };
}
