import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Modal, Platform, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from './AppText';
import FeedbackHost from './FeedbackHost';
import IconButton from './IconButton';
import SheetScrollView from './SheetScrollView';
import { ANIMATION_DURATION_MS, GUTTER, RADIUS, SPACING } from '../../constants/theme';
import common from '../../styles/common';
import { useThemedStyles } from '../../styles/useTheme';

const MAX_HEIGHT_FRACTION = 0.92;
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/**
 * A bottom sheet, as tall as its content, that rises with the keyboard.
 *
 * - `onClose` asks the parent to set `isVisible` to false.
 * - `onHidden` runs once the sheet is gone. iOS presents nothing else (a sheet, a picker, sharing) before that.
 * - `isList` gives `children` the full height and no ScrollView, for a virtualized list.
 * - `footer` stays visible under the content.
 */
export default function Sheet({ isVisible, title, subtitle, onClose, onHidden, isList = false, footer, children }) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);

  const finishClosing = useEffectEvent(() => {
    setIsMounted(false);
    // Modal calls onDismiss everywhere but on Android.
    if (Platform.OS === 'android') onHidden?.();
  });

  useEffect(() => {
    if (!isMounted) return undefined;
    const duration = isMotionReduced ? 0 : ANIMATION_DURATION_MS;
    const animation = Animated.timing(progress, { toValue: isVisible ? 1 : 0, duration, useNativeDriver: true });
    animation.start(({ finished }) => finished && !isVisible && finishClosing());
    return () => animation.stop();
  }, [isMotionReduced, isMounted, isVisible, progress]);

  const maxHeight = Math.min(windowHeight * MAX_HEIGHT_FRACTION, windowHeight - insets.top);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [windowHeight, 0] });
  const paddingBottom = Math.max(keyboardHeight, insets.bottom) + SPACING.md;

  return (
    <Modal
      visible={isMounted}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
      onDismiss={onHidden}
    >
      <Animated.View style={[styles.backdrop, { opacity: progress }]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={common.fill} />
      </Animated.View>
      <Animated.View
        style={[
          styles.sheet,
          isList && { height: maxHeight },
          { maxHeight, paddingBottom, transform: [{ translateY }] },
        ]}
      >
        <View style={styles.handle} />
        <View style={styles.header}>
          <View style={common.grow}>
            <AppText variant="header" role="heading" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
          </View>
          <IconButton icon="close" label="Close" variant="bare" onPress={onClose} />
        </View>
        {isList ? children : <SheetScrollView isKeyboardVisible={keyboardHeight > 0}>{children}</SheetScrollView>}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
      {isVisible && <FeedbackHost />}
    </Modal>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
    sheet: {
      width: '100%',
      maxWidth: 560,
      marginTop: 'auto',
      alignSelf: 'center',
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: colors.cardOutline,
      backgroundColor: colors.surface,
    },
    handle: {
      width: 40,
      height: 5,
      marginTop: SPACING.sm,
      alignSelf: 'center',
      borderRadius: RADIUS.full,
      backgroundColor: colors.outline,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: GUTTER,
      paddingRight: SPACING.sm,
      paddingVertical: SPACING.sm,
    },
    footer: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.md },
  });
