// These rules mirror server/internal/email/placeholder.go; both pass server/testdata/email-placeholders.json.
const PLACEHOLDER_PATTERN = /\{\{[^{}\n]*\}\}|\{[^{}\n]*\}/g;
const SEPARATOR_PATTERN = /[{} \u00a0_-]/g;

/** `field` is the key of the placeholder's value in expandPlaceholders. */
export const PLACEHOLDERS = [
  { token: '{first_name}', field: 'firstName', label: 'First name' },
  { token: '{address}', field: 'address', label: 'Address' },
  { token: '{agent_name}', field: 'agentName', label: 'Your name' },
];

function findPlaceholder(token) {
  const name = token.replace(SEPARATOR_PATTERN, '').toLowerCase();
  return PLACEHOLDERS.find(({ field }) => field.toLowerCase() === name);
}

/** Replaces in one pass, so a value is never expanded. An unknown placeholder stays as it is. */
export function expandPlaceholders(text, values) {
  return text.replace(PLACEHOLDER_PATTERN, (token) => {
    const placeholder = findPlaceholder(token);
    return placeholder ? values[placeholder.field] : token;
  });
}

/** Returns `text` as a list of `{ text, label? }`. A known placeholder is a segment of its own, with its label. */
export function splitPlaceholders(text) {
  return text
    .split(new RegExp(`(${PLACEHOLDER_PATTERN.source})`))
    .map((segment, index) => ({ text: segment, label: index % 2 === 1 ? findPlaceholder(segment)?.label : undefined }));
}

export function findUnknownPlaceholder(text) {
  return text.match(PLACEHOLDER_PATTERN)?.find((token) => !findPlaceholder(token));
}

export function hasUnmatchedBrace(text) {
  return /[{}]/.test(text.replace(PLACEHOLDER_PATTERN, ''));
}

/**
 * Replaces `selection`, by default the end of `text`, with `token`, and returns `{ text, cursorIndex }`.
 * A placeholder that the selection partly covers is not split: the token goes after it.
 */
export function insertPlaceholder(text, token, selection = { start: text.length, end: text.length }) {
  const ranges = [...text.matchAll(PLACEHOLDER_PATTERN)].map((match) => [match.index, match.index + match[0].length]);
  const [start, end] = [selection.start, selection.end]
    .map((index) => ranges.find(([from, to]) => from < index && index < to)?.[1] ?? index)
    .sort((first, second) => first - second);
  const prefix = text.slice(0, start) + token;
  return { text: prefix + text.slice(end), cursorIndex: prefix.length };
}
