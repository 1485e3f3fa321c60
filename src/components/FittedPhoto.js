import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import usePhotoUri from '../hooks/usePhotoUri';
import { getContentFit } from '../lib/photo';
import { useThemedStyles } from '../styles/useTheme';

const BLUR_RADIUS = 40;

/** Fills `width` by `height`. A photo of another shape shows whole, over a blurred copy of itself. */
export default function FittedPhoto({ photo, width, height, label }) {
  const styles = useThemedStyles(createStyles);
  const uri = usePhotoUri(photo, 'large');
  const contentFit = getContentFit(photo, { width, height });

  return (
    <View role="img" aria-label={label} accessible style={[styles.frame, { width, height }]}>
      {contentFit === 'contain' && <Image source={uri} blurRadius={BLUR_RADIUS} style={styles.background} />}
      <Image source={uri} contentFit={contentFit} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    frame: { overflow: 'hidden', backgroundColor: colors.photoBackdrop },
    background: { ...StyleSheet.absoluteFill, opacity: 0.55 },
  });
