import * as Haptics from 'expo-haptics';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';

import PinKey from './PinKey';
import AppText from '../../components/ui/AppText';
import { RADIUS, SPACING } from '../../constants/theme';
import { PIN_LENGTH } from '../../lib/kioskPin';
import common from '../../styles/common';
import { useThemedStyles } from '../../styles/useTheme';

const DIGITS = [...'1234567890'];
const COLUMN_COUNT = 3;
const REGULAR_MIN_HEIGHT = 720;
const REGULAR_KEY_SIZE = 76;
const COMPACT_KEY_SIZE = 56;
const COLUMN_GAP = SPACING.xxl;

/** The app's own keypad, so that no keyboard sees the PIN. It empties once `onComplete(pin)` has finished. */
export default function PinPad({ title, message, error, disabled = false, onComplete, children }) {
  const styles = useThemedStyles(createStyles);
  const isCompact = useWindowDimensions().height < REGULAR_MIN_HEIGHT;
  const [pin, setPin] = useState('');
  const keySize = isCompact ? COMPACT_KEY_SIZE : REGULAR_KEY_SIZE;
  const keyProps = { size: keySize, disabled };
  const visibleError = pin === '' ? error : undefined;

  useEffect(() => {
    if (visibleError) AccessibilityInfo.announceForAccessibility(visibleError);
  }, [visibleError]);

  async function appendDigit(digit) {
    if (pin.length === PIN_LENGTH) return;
    Haptics.selectionAsync();
    const newPin = pin + digit;
    setPin(newPin);
    if (newPin.length < PIN_LENGTH) return;
    try {
      await onComplete(newPin);
    } finally {
      setPin('');
    }
  }

  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <View style={styles.heading}>
        <AppText variant="figure" role="heading" aria-live="polite" style={common.centerText}>
          {title}
        </AppText>
        <AppText color="textSecondary" style={common.centerText}>
          {message}
        </AppText>
      </View>
      <View role="img" accessible aria-label={`${pin.length} of ${PIN_LENGTH} digits entered`} style={styles.dots}>
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < pin.length && styles.filledDot]} />
        ))}
      </View>
      <AppText variant="label" color="danger" role={visibleError ? 'alert' : undefined} style={styles.error}>
        {visibleError}
      </AppText>
      <View
        style={[
          styles.keys,
          isCompact && styles.compactKeys,
          { width: COLUMN_COUNT * (keySize + COLUMN_GAP) - COLUMN_GAP + 1 },
        ]}
      >
        {DIGITS.map((digit) => (
          <PinKey key={digit} {...keyProps} label={digit} onPress={() => appendDigit(digit)} />
        ))}
        <PinKey {...keyProps} label="Delete digit" icon="backspace-outline" onPress={() => setPin(pin.slice(0, -1))} />
      </View>
      {children}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
    compact: { gap: SPACING.sm },
    heading: { maxWidth: 340, gap: SPACING.xs },
    dots: { flexDirection: 'row', gap: SPACING.lg, paddingTop: SPACING.sm },
    dot: { width: 16, height: 16, borderRadius: RADIUS.full, borderWidth: 2, borderColor: colors.primary },
    filledDot: { backgroundColor: colors.primary },
    error: { minHeight: 18, textAlign: 'center' },
    keys: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      columnGap: COLUMN_GAP,
      rowGap: SPACING.lg,
    },
    compactKeys: { rowGap: SPACING.sm },
  });
