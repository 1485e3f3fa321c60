import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { useTheme } from '../styles/useTheme';

const FADE_HEIGHT = 56;
const FADE_LOCATIONS = [0, 0.45, 1];

/** Darkens the bottom of a photo, so that `children` in the color `onPhoto` are readable on any picture. */
export default function PhotoScrim({ children, style }) {
  const { colors } = useTheme();

  return (
    <LinearGradient colors={colors.photoScrim} locations={FADE_LOCATIONS} style={[styles.scrim, style]}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  scrim: { marginTop: 'auto', padding: SPACING.lg, paddingTop: FADE_HEIGHT },
});
