import { useContext, useEffect, useState } from 'react';

import { TourTargetContext } from '../../components/TourTarget';
import { getSpotlightRectangle, isRectangleVisible } from '../../lib/tourLayout';

// onLayout does not fire when only an ancestor moves, as after a rotation or a sync, so targets are polled.
const MEASURE_INTERVAL_MS = 120;

const measureView = (view) =>
  new Promise((resolve) => view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height })));

async function measureLayout(overlay, views) {
  const [bounds, ...rectangles] = await Promise.all([overlay, ...views].map(measureView));
  const target = rectangles
    .map((rectangle) => ({ ...rectangle, x: rectangle.x - bounds.x, y: rectangle.y - bounds.y }))
    .find((rectangle) => isRectangleVisible(rectangle, bounds));
  return target && { bounds, spotlight: getSpotlightRectangle(target, bounds) };
}

/** Returns `{ bounds, spotlight }` for the first visible one of `targetNames`; undefined until one is measured. */
export default function useTourLayout(overlayRef, targetNames) {
  const namesByView = useContext(TourTargetContext);
  const [layout, setLayout] = useState();

  useEffect(() => {
    const overlay = overlayRef.current;
    let isCurrent = true;
    async function updateLayout() {
      const views = targetNames.flatMap((name) =>
        [...namesByView.keys()].filter((view) => namesByView.get(view) === name),
      );
      const newLayout = await measureLayout(overlay, views);
      if (!isCurrent || !newLayout) return;
      setLayout((oldLayout) => (JSON.stringify(oldLayout) === JSON.stringify(newLayout) ? oldLayout : newLayout));
    }
    updateLayout();
    const timer = setInterval(updateLayout, MEASURE_INTERVAL_MS);
    return () => {
      isCurrent = false;
      clearInterval(timer);
    };
  }, [namesByView, overlayRef, targetNames]);

  return layout;
}
