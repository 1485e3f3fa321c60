import fc from 'fast-check';

import { formatPrice } from './listing';
import { parsePrice } from './price';
import priceCases from '../../server/testdata/prices.json';

test.each(priceCases)('parses "$input" as $expected cents', ({ input, expected }) => {
  expect(parsePrice(input)).toEqual(expected === null ? { error: expect.any(String) } : { value: expected });
});

test.each(['729.000', '729,00', '1,485M'])('says that "%s" is ambiguous', (input) => {
  expect(parsePrice(input).error).toMatch('could mean two prices');
});

test('parses every formatted price back to its cents', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e12 }), (cents) => {
      expect(parsePrice(formatPrice(cents))).toEqual({ value: cents });
    }),
    { seed: 4 },
  );
});
