import { useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import FittedPhoto from '../../components/FittedPhoto';

const FADE_DURATION_MS = 700;

/** `offset` is -1 for the previous slide, 0 for the current one, and 1 for the next, which loads unseen. */
export default function SlideshowSlide({ offset, ...photoProps }) {
  const isShown = offset <= 0;
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(isShown ? 1 : 0));

  useEffect(() => {
    if (!isShown) return undefined;
    const duration = isMotionReduced ? 0 : FADE_DURATION_MS;
    const animation = Animated.timing(opacity, { toValue: 1, duration, useNativeDriver: true });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, isShown, opacity]);

  return (
    <Animated.View aria-hidden={offset !== 0} style={[StyleSheet.absoluteFill, { opacity }]}>
      <FittedPhoto {...photoProps} />
    </Animated.View>
  );
}
