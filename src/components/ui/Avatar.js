import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { RADIUS } from '../../constants/theme';
import { getInitials } from '../../lib/text';
import { useTheme } from '../../styles/useTheme';

/** Shows initials, under the picture at `uri` when there is one. */
export default function Avatar({ name, uri, size = 44, isHighlighted = false }) {
  const { colors } = useTheme();
  const backgroundColor = isHighlighted ? colors.highlight : colors.tint;
  const fontSize = Math.round(size * 0.35);

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <AppText
        variant="strong"
        color={isHighlighted ? 'onHighlight' : 'accent'}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: size }}
      >
        {getInitials(name)}
      </AppText>
      {uri ? <Image source={uri} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full, overflow: 'hidden' },
});
