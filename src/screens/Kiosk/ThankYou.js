import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import KioskPhoto from './KioskPhoto';
import useIdleTimer from './useIdleTimer';
import AppText from '../../components/ui/AppText';
import Icon from '../../components/ui/Icon';
import { RADIUS, SPACING } from '../../constants/theme';
import { useAgent } from '../../hooks/useAgent';
import common from '../../styles/common';
import { useThemedStyles } from '../../styles/useTheme';

const THANK_YOU_DURATION_MS = 3_000;
const PRACTICE_MESSAGES = {
  active: 'Nothing was saved. Visitors get a thank-you here.',
  over: 'The open house has started, so your sign-in is saved.',
};

export default function ThankYou({ firstName, practiceState, onFinish }) {
  const styles = useThemedStyles(createStyles);
  const isMotionReduced = useReducedMotion();
  const [hostName] = useAgent().name.split(' ');
  const [progress] = useState(() => new Animated.Value(0));
  const isPractice = practiceState === 'active';
  const title = isPractice ? 'That was practice' : `Thank you, ${firstName}`;
  useIdleTimer(THANK_YOU_DURATION_MS, onFinish);

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const options = { toValue: 1, duration: THANK_YOU_DURATION_MS, easing: Easing.linear, useNativeDriver: true };
    const animation = Animated.timing(progress, options);
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, progress]);

  return (
    <KioskPhoto isDimmed style={styles.screen}>
      <View style={styles.halo}>
        <View style={[common.center, styles.circle]}>
          <Icon name={isPractice ? 'school-outline' : 'checkmark'} size={56} color="onHighlight" />
        </View>
      </View>
      <AppText variant="title" color="onPhoto" role="heading" numberOfLines={3} style={styles.title}>
        {title}
      </AppText>
      <AppText color="onPhoto" style={styles.message}>
        {PRACTICE_MESSAGES[practiceState] ??
          `Enjoy your visit. ${hostName || 'Your host'} is nearby if you have questions.`}
      </AppText>
      {!isMotionReduced && (
        <View style={styles.track}>
          <Animated.View style={[styles.bar, { transform: [{ scaleX: progress }] }]} />
        </View>
      )}
    </KioskPhoto>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md, padding: SPACING.xxl },
    halo: { padding: SPACING.xl, borderRadius: RADIUS.full, backgroundColor: colors.highlightHalo },
    circle: { width: 104, height: 104, borderRadius: RADIUS.full, backgroundColor: colors.highlight },
    title: { maxWidth: '100%', fontSize: 34, lineHeight: 40, textAlign: 'center' },
    message: { maxWidth: 340, fontSize: 18, lineHeight: 26, textAlign: 'center' },
    track: {
      width: 140,
      height: 5,
      marginTop: SPACING.xl,
      borderRadius: RADIUS.full,
      overflow: 'hidden',
      backgroundColor: colors.onPhotoMuted,
    },
    bar: { flex: 1, transformOrigin: 'left', backgroundColor: colors.onPhoto },
  });
