import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { ANIMATION_DURATION_MS, RADIUS } from '../../constants/theme';
import { useTheme } from '../../styles/useTheme';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const CORNER_RADIUS = RADIUS.card;
const RING_WIDTH = 3;
// Larger than any window, so the backdrop needs no update on rotation.
const BACKDROP_PATH = 'M0 0H10000V10000H0Z';

function buildRoundedPath({ x, y, width, height }) {
  'worklet';
  const radius = Math.min(CORNER_RADIUS, width / 2, height / 2);
  const arc = `A${radius} ${radius} 0 0 1`;
  const right = x + width;
  const bottom = y + height;
  return (
    `M${x + radius} ${y}H${right - radius}${arc} ${right} ${y + radius}V${bottom - radius}${arc} ${right - radius} ${bottom}` +
    `H${x + radius}${arc} ${x} ${bottom - radius}V${y + radius}${arc} ${x + radius} ${y}Z`
  );
}

/** Dims everything but `rectangle`, and animates to each new one. withTiming honors reduced motion. */
export default function Spotlight({ rectangle }) {
  const { colors } = useTheme();
  const animatedRectangle = useSharedValue(rectangle);
  const backdropProps = useAnimatedProps(() => ({ d: BACKDROP_PATH + buildRoundedPath(animatedRectangle.get()) }));
  const ringProps = useAnimatedProps(() => ({ d: buildRoundedPath(animatedRectangle.get()) }));

  useEffect(() => {
    animatedRectangle.set(withTiming(rectangle, { duration: ANIMATION_DURATION_MS }));
  }, [animatedRectangle, rectangle]);

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
      <AnimatedPath animatedProps={backdropProps} fill={colors.backdrop} fillRule="evenodd" />
      <AnimatedPath
        animatedProps={ringProps}
        fill="none"
        stroke={colors.highlight}
        strokeWidth={RING_WIDTH}
        testID="spotlight"
      />
    </Svg>
  );
}
