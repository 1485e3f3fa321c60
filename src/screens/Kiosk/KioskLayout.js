import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardController } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import KioskHeader from './KioskHeader';
import KioskSidePanel from './KioskSidePanel';
import AppText from '../../components/ui/AppText';
import { KEYBOARD_CLEARANCE } from '../../components/ui/ScreenScrollView';
import { RADIUS, SPACING, TABLET_MIN_WIDTH } from '../../constants/theme';
import common from '../../styles/common';
import { useThemedStyles } from '../../styles/useTheme';

const FORM_MAX_WIDTH = 540;

/**
 * Puts the form, `children`, under the home's photo, or beside it on a tablet. The form keeps its position in the
 * tree, so a rotation loses nothing. `ref` receives `scrollToView(view)`. `isCovered` hides it from TalkBack.
 */
export default function KioskLayout({ ref, isCovered, children }) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isWide = useWindowDimensions().width >= TABLET_MIN_WIDTH;
  const isMotionReduced = useReducedMotion();
  const scroller = useRef(null);
  const content = useRef(null);

  useImperativeHandle(ref, () => ({
    async scrollToView(view) {
      // While the keyboard hides, KeyboardAwareScrollView sets the offset on every frame.
      await KeyboardController.dismiss();
      if (!content.current) return;
      view.measureLayout(content.current, (_, top) =>
        scroller.current?.scrollTo({ y: Math.max(0, top - insets.top - SPACING.xxl), animated: !isMotionReduced }),
      );
    },
  }));

  const margin = isWide ? SPACING.xxxl : SPACING.xl;
  const padding = {
    paddingTop: margin + (isWide ? insets.top : 0),
    paddingLeft: margin + (isWide ? 0 : insets.left),
    paddingRight: margin + insets.right,
    paddingBottom: margin + insets.bottom,
  };

  return (
    <View
      style={styles.screen}
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
    >
      {isWide && <KioskSidePanel />}
      <View style={common.grow}>
        <KeyboardAwareScrollView
          ref={scroller}
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          bounces={false}
          contentContainerStyle={styles.content}
        >
          <View ref={content} collapsable={false} style={styles.content}>
            {!isWide && <KioskHeader />}
            <View style={[styles.content, isWide ? styles.wideSheet : styles.narrowSheet, padding]}>
              <View style={styles.column}>
                <View>
                  {isWide && (
                    <AppText variant="title" role="heading">
                      Please sign in
                    </AppText>
                  )}
                  <AppText color="textSecondary">Your name, and an email or phone.</AppText>
                </View>
                {children}
              </View>
            </View>
          </View>
        </KeyboardAwareScrollView>
      </View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.surface },
    content: { flexGrow: 1 },
    narrowSheet: {
      marginTop: -RADIUS.sheet,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
    },
    wideSheet: { justifyContent: 'center' },
    column: { width: '100%', maxWidth: FORM_MAX_WIDTH, alignSelf: 'center', gap: SPACING.md },
  });
