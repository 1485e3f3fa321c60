import { GUTTER, SPACING } from '../constants/theme';

const MAX_CARD_WIDTH = 400;
const SPOTLIGHT_PADDING = SPACING.xs;
// Keeps the ring inside the window around a control that touches its edge.
const MIN_EDGE_DISTANCE = 3;
// Measurements are rounded to device pixels.
const MEASUREMENT_TOLERANCE = 1;

/** Whether `rectangle` has an area and lies wholly inside `bounds`, which is `{ width, height }`. */
export function isRectangleVisible({ x, y, width, height }, bounds) {
  const overflow = Math.max(-x, -y, x + width - bounds.width, y + height - bounds.height);
  return width > 0 && height > 0 && overflow <= MEASUREMENT_TOLERANCE;
}

/** Returns the rectangle to cut out around `target`. */
export function getSpotlightRectangle(target, bounds) {
  const x = Math.max(target.x - SPOTLIGHT_PADDING, MIN_EDGE_DISTANCE);
  const y = Math.max(target.y - SPOTLIGHT_PADDING, MIN_EDGE_DISTANCE);
  const right = Math.min(target.x + target.width + SPOTLIGHT_PADDING, bounds.width - MIN_EDGE_DISTANCE);
  const bottom = Math.min(target.y + target.height + SPOTLIGHT_PADDING, bounds.height - MIN_EDGE_DISTANCE);
  return { x, y, width: right - x, height: bottom - y };
}

/** Returns the position style of the card's frame: beside `spotlight`, on the side that has more room. */
export function getCardFrame(spotlight, bounds, insets) {
  const minLeft = insets.left + GUTTER;
  const maxRight = bounds.width - insets.right - GUTTER;
  const width = Math.min(MAX_CARD_WIDTH, maxRight - minLeft);
  const left = Math.max(minLeft, Math.min(spotlight.x + (spotlight.width - width) / 2, maxRight - width));
  const isCardAbove = spotlight.y + spotlight.height / 2 > bounds.height / 2;

  return {
    left,
    width,
    top: (isCardAbove ? insets.top : spotlight.y + spotlight.height) + SPACING.md,
    bottom: (isCardAbove ? bounds.height - spotlight.y : insets.bottom) + SPACING.md,
    justifyContent: isCardAbove ? 'flex-end' : 'flex-start',
  };
}
