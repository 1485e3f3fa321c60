import { StyleSheet, View } from 'react-native';

import Icon from '../../components/ui/Icon';

export const RATINGS = [1, 2, 3, 4, 5];

/** A decorative rating. The caller states it in its own label. */
export default function RatingStars({ rating, size = 13 }) {
  return (
    <View style={styles.row}>
      {RATINGS.map((value) => (
        <Icon
          key={value}
          name={value <= rating ? 'star' : 'star-outline'}
          size={size}
          color={value <= rating ? 'rating' : 'textPlaceholder'}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 1 },
});
