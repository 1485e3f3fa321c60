import { Pressable, StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { useThemedStyles } from '../../styles/useTheme';

/** With `onPress` the card is a button. `isFlush` removes the padding and clips the content, for photos. */
export default function Card({ isFlush = false, onPress, style, ...props }) {
  const styles = useThemedStyles(createStyles);
  const cardStyle = [styles.card, isFlush && styles.flush, style];

  if (!onPress) return <View style={cardStyle} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [cardStyle, pressed && styles.pressed]}
      {...props}
    />
  );
}

const createStyles = ({ colors, cardShadow }) =>
  StyleSheet.create({
    card: {
      padding: 14,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.cardOutline,
      backgroundColor: colors.surface,
      boxShadow: cardShadow,
    },
    flush: { padding: 0, overflow: 'hidden' },
    pressed: { transform: [{ scale: 0.985 }] },
  });
