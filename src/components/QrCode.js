import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { RADIUS } from '../constants/theme';
import { useTheme } from '../styles/useTheme';

/** A QR code, `size` points wide with its quiet zone. It is dark on white in both themes, so that cameras read it. */
export default function QrCode({ url, size, label = 'Sign-in QR code' }) {
  const { colors } = useTheme();
  const padding = Math.round(size * 0.08);

  return (
    <View
      role="img"
      aria-label={label}
      accessible
      style={[styles.frame, { padding, backgroundColor: colors.qrBackground }]}
    >
      <QRCode value={url} size={size - 2 * padding} color={colors.qrForeground} backgroundColor={colors.qrBackground} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.control },
});
