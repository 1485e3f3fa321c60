import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { useTheme, useThemedStyles } from '../../styles/useTheme';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

/** A card on the brand gradient. Its text uses the colors `onPhoto` and `onPhotoSecondary`. */
export default function BrandCard({ children, style }) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);

  return (
    <LinearGradient
      colors={colors.brandGradient}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={[styles.card, style]}
    >
      <View style={styles.circle} />
      {children}
    </LinearGradient>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: {
      padding: 18,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.cardOutline,
      overflow: 'hidden',
    },
    circle: {
      position: 'absolute',
      top: -4,
      right: -128,
      width: 260,
      height: 260,
      borderRadius: RADIUS.full,
      backgroundColor: colors.brandDecoration,
    },
  });
