import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import useKiosk from './useKiosk';
import PhotoImage from '../../components/PhotoImage';
import { useCoverPhoto } from '../../hooks/useListingPhotos';
import { useTheme, useThemedStyles } from '../../styles/useTheme';

/** The home's cover photo behind `children`. `isDimmed` makes text readable anywhere on it. */
export default function KioskPhoto({ isDimmed = false, style, children }) {
  const styles = useThemedStyles(createStyles);
  const { colors } = useTheme();
  const photo = useCoverPhoto(useKiosk().listing?.id);

  return (
    <LinearGradient colors={colors.brandGradient} style={style}>
      {photo && <PhotoImage photo={photo} size="large" style={StyleSheet.absoluteFill} />}
      {isDimmed && <View style={styles.scrim} />}
      {children}
    </LinearGradient>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.brandScrim },
  });
