import { selectionAsync } from 'expo-haptics';
import { Pressable, StyleSheet, View } from 'react-native';

import { RATINGS } from './RatingStars';
import Icon from '../../components/ui/Icon';
import { MIN_TARGET_SIZE } from '../../constants/theme';
import { formatCount } from '../../lib/text';
import common from '../../styles/common';

/** Pressing the current rating clears it: `onChange` gets null. */
export default function RatingInput({ rating, onChange }) {
  function selectRating(value) {
    selectionAsync();
    onChange(value === rating ? null : value);
  }

  return (
    <View role="radiogroup" aria-label="Interest" style={styles.row}>
      {RATINGS.map((value) => (
        <Pressable
          key={value}
          role="radio"
          aria-label={formatCount(value, 'star')}
          aria-checked={value === rating}
          onPress={() => selectRating(value)}
          style={({ pressed }) => [common.center, styles.star, pressed && common.pressed]}
        >
          <Icon
            name={value <= rating ? 'star' : 'star-outline'}
            size={28}
            color={value <= rating ? 'rating' : 'textPlaceholder'}
          />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  star: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
});
