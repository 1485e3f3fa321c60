import fc from 'fast-check';

import { getCardFrame, getSpotlightRectangle, isRectangleVisible } from './tourLayout';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const CONTROL_SIZE = { width: 80, height: 44 };

const layoutArbitrary = fc
  .record({ width: fc.integer({ min: 320, max: 1400 }), height: fc.integer({ min: 320, max: 1400 }) })
  .chain((bounds) =>
    fc.record({
      bounds: fc.constant(bounds),
      x: fc.nat(bounds.width - CONTROL_SIZE.width),
      y: fc.nat(bounds.height - CONTROL_SIZE.height),
    }),
  );

test('keeps the spotlight and the card inside any window, and apart', () => {
  const property = fc.property(layoutArbitrary, ({ bounds, x, y }) => {
    const spotlight = getSpotlightRectangle({ x, y, ...CONTROL_SIZE }, bounds);
    const { left, width, top, bottom } = getCardFrame(spotlight, bounds, INSETS);
    const card = { x: left, y: top, width, height: bounds.height - top - bottom };

    expect(isRectangleVisible(spotlight, bounds)).toBe(true);
    expect(isRectangleVisible(card, bounds)).toBe(true);
    expect(card.y + card.height < spotlight.y || card.y > spotlight.y + spotlight.height).toBe(true);
  });

  fc.assert(property, { seed: 1 });
});

test.each([
  ['has no area', { x: 0, y: 0, width: 0, height: 0 }],
  ['is scrolled above the window', { x: 16, y: -20, ...CONTROL_SIZE }],
  ['crosses the bottom edge', { x: 16, y: 820, ...CONTROL_SIZE }],
])('treats a rectangle that %s as not visible', (_, rectangle) => {
  expect(isRectangleVisible(rectangle, { width: 390, height: 844 })).toBe(false);
});
