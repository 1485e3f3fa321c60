import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AuthHero from './AuthHero';
import AppText from '../../components/ui/AppText';
import IconButton from '../../components/ui/IconButton';
import { RADIUS, SPACING, TABLET_MIN_WIDTH } from '../../constants/theme';
import common from '../../styles/common';
import { useThemedStyles } from '../../styles/useTheme';

const FORM_WIDTH = 460;
// A taller hero would crop the house in the photo.
const MAX_HERO_HEIGHT_RATIO = 1.1;
// Keeps the meter and the submit button above the keyboard.
const KEYBOARD_CLEARANCE = 140;

/** A signed-out screen: the photo above the form, or beside it in a wide window. */
export default function AuthLayout({ title, children }) {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [canGoBack] = useState(() => navigation.canGoBack());
  const isWide = width >= TABLET_MIN_WIDTH && width > height;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingLeft: insets.left }]}>
      <StatusBar style="light" />
      {isWide && <AuthHero style={common.fill} />}
      <View style={isWide ? { width: FORM_WIDTH + insets.right } : common.grow}>
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={[styles.content, isWide && styles.centered, { paddingRight: insets.right }]}
        >
          {!isWide && <AuthHero style={[styles.hero, { maxHeight: width * MAX_HERO_HEIGHT_RATIO }]} />}
          <View style={[!isWide && styles.panel, { paddingBottom: insets.bottom }]}>
            <View style={styles.form}>
              <View style={styles.titleRow}>
                {canGoBack && (
                  <IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} style={styles.back} />
                )}
                <AppText variant="figure" role="heading" style={common.grow}>
                  {title}
                </AppText>
              </View>
              {children}
            </View>
          </View>
        </KeyboardAwareScrollView>
      </View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.brandGradient[0] },
    scroller: { flex: 1, backgroundColor: colors.surface },
    content: { flexGrow: 1 },
    centered: { justifyContent: 'center' },
    hero: { flexGrow: 1, minHeight: 132 },
    panel: {
      marginTop: -RADIUS.sheet,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
    },
    form: { width: '100%', maxWidth: FORM_WIDTH, alignSelf: 'center', gap: SPACING.md, padding: SPACING.xl },
    titleRow: { flexDirection: 'row', alignItems: 'center' },
    back: { marginLeft: -SPACING.md, marginVertical: -SPACING.sm },
  });
