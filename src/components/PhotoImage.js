import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import usePhotoUri from '../hooks/usePhotoUri';
import { useTheme } from '../styles/useTheme';
import Icon from './ui/Icon';

/** A listing photo. The brand gradient shows while it loads and when there is none. `children` lie on top. */
export default function PhotoImage({ photo, size = 'medium', style, children, ...imageProps }) {
  const { colors } = useTheme();
  const uri = usePhotoUri(photo, size);

  return (
    <LinearGradient colors={colors.brandGradient} style={[styles.frame, style]}>
      <Icon name="home-outline" size={ICON_SIZE} color="onPhotoMuted" style={styles.icon} />
      {uri ? (
        <Image
          source={uri}
          recyclingKey={photo.id}
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      ) : null}
      {children}
    </LinearGradient>
  );
}

const ICON_SIZE = 32;

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  icon: { position: 'absolute', top: '50%', left: '50%', marginTop: -ICON_SIZE / 2, marginLeft: -ICON_SIZE / 2 },
});
