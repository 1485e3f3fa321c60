import fc from 'fast-check';

import {
  expandPlaceholders,
  findUnknownPlaceholder,
  insertPlaceholder,
  PLACEHOLDERS,
  splitPlaceholders,
} from './placeholders';
import cases from '../../server/testdata/email-placeholders.json';

test.each(cases)('expands $template to $expected', ({ template, values, expected }) => {
  expect(expandPlaceholders(template, values)).toBe(expected);
});

test.each([
  ['Hi {First Name} {{address}}', undefined],
  ['Hi {first_name} {last_name}', '{last_name}'],
  ['{constructor}', '{constructor}'],
])('finds the unknown placeholder of %p', (text, expected) => {
  expect(findUnknownPlaceholder(text)).toBe(expected);
});

test.each([
  ['at the end without a selection', 'Hi ', undefined, 'Hi {address}', 12],
  ['at the cursor', 'Hi !', { start: 3, end: 3 }, 'Hi {address}!', 12],
  ['in place of the selection', 'Hi you!', { start: 3, end: 6 }, 'Hi {address}!', 12],
  ['in place of a reversed selection', 'Hi you!', { start: 6, end: 3 }, 'Hi {address}!', 12],
  ['after the placeholder that holds the cursor', '{first_name}!', { start: 4, end: 4 }, '{first_name}{address}!', 21],
  ['at the end when the cursor is beyond it', 'Hi', { start: 9, end: 9 }, 'Hi{address}', 11],
])('inserts %s', (_, text, selection, expectedText, cursorIndex) => {
  expect(insertPlaceholder(text, '{address}', selection)).toEqual({ text: expectedText, cursorIndex });
});

test('labels only the segments that are known placeholders', () => {
  expect(splitPlaceholders('address{First Name}, {city}').filter(({ label }) => label)).toEqual([
    { text: '{First Name}', label: 'First name' },
  ]);
});

test('never breaks a placeholder, wherever the cursor is', () => {
  const parts = fc.array(fc.constantFrom('Hi ', '\n', ...PLACEHOLDERS.map(({ token }) => token)));
  const values = { firstName: 'Maya', address: '9 Waverly Row', agentName: 'Dana' };

  fc.assert(
    fc.property(parts, fc.nat(80), fc.nat(80), (textParts, start, end) => {
      const { text } = insertPlaceholder(textParts.join(''), '{address}', { start, end });
      expect(expandPlaceholders(text, values)).not.toMatch(/[{}]/);
    }),
    { seed: 1 },
  );
});
