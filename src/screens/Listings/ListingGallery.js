import { useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import FittedPhoto from '../../components/FittedPhoto';
import PhotoImage from '../../components/PhotoImage';
import Badge from '../../components/ui/Badge';
import IconButton from '../../components/ui/IconButton';
import { CONTENT_MAX_WIDTH, GUTTER, MIN_TARGET_SIZE, SPACING } from '../../constants/theme';

const ASPECT_RATIO = 3 / 2;
const CARD_BORDER_WIDTH = 1;

/** A swipeable gallery, as wide as a card of the screen's column. */
export default function ListingGallery({ photos }) {
  const { left, right } = useSafeAreaInsets();
  const columnWidth = Math.min(useWindowDimensions().width - left - right, CONTENT_MAX_WIDTH);
  const width = columnWidth - 2 * (GUTTER + CARD_BORDER_WIDTH);
  const height = Math.round(width / ASPECT_RATIO);
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const photoIndex = Math.max(0, Math.min(scrolledIndex, photos.length - 1));

  if (photos.length === 0) return <PhotoImage style={{ height }} />;
  const showPhoto = (index) => listRef.current.scrollToOffset({ offset: index * width, animated: !isMotionReduced });

  return (
    <View style={{ height }}>
      <FlatList
        key={width}
        ref={listRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        initialScrollIndex={photoIndex}
        initialNumToRender={3}
        windowSize={5}
        getItemLayout={(_, index) => ({ length: width, offset: index * width, index })}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setScrolledIndex(Math.round(nativeEvent.contentOffset.x / width))}
        renderItem={({ item, index }) => (
          <FittedPhoto
            photo={item}
            width={width}
            height={height}
            label={`Photo ${index + 1} of ${photos.length}${item.isCover ? ', cover' : ''}`}
          />
        )}
      />
      {photos.length > 1 && (
        <View aria-hidden style={styles.badges}>
          {photos[photoIndex].isCover && <Badge label="Cover" icon="star" tone="highlight" />}
          <Badge label={`${photoIndex + 1} / ${photos.length}`} tone="neutral" style={styles.counter} />
        </View>
      )}
      {photoIndex > 0 && (
        <IconButton
          icon="chevron-back"
          label="Previous photo"
          variant="onPhoto"
          onPress={() => showPhoto(photoIndex - 1)}
          style={[styles.arrow, styles.previous]}
        />
      )}
      {photoIndex < photos.length - 1 && (
        <IconButton
          icon="chevron-forward"
          label="Next photo"
          variant="onPhoto"
          onPress={() => showPhoto(photoIndex + 1)}
          style={[styles.arrow, styles.next]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: SPACING.md,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  counter: { marginLeft: 'auto' },
  arrow: { position: 'absolute', top: '50%', marginTop: -MIN_TARGET_SIZE / 2 },
  previous: { left: SPACING.sm },
  next: { right: SPACING.sm },
});
