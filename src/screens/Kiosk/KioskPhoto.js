import { StyleSheet, View } from 'react-native';

import useKiosk from './useKiosk';
import PhotoImage from '../../components/PhotoImage';
import { useCoverPhoto } from '../../hooks/useListingPhotos';
import { useThemedStyles } from '../../styles/useTheme';

/** The home's cover photo behind `children`. `isDimmed` makes text readable anywhere on it. */
export default function KioskPhoto({ isDimmed = false, style, children }) {
  const styles = useThemedStyles(createStyles);
  const photo = useCoverPhoto(useKiosk().listing?.id);

  return (
    <PhotoImage photo={photo} size="large" style={style}>
      {isDimmed && <View style={styles.scrim} />}
      {children}
    </PhotoImage>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.brandScrim },
  });
