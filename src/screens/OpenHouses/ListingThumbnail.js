import { StyleSheet } from 'react-native';

import PhotoImage from '../../components/PhotoImage';
import { RADIUS } from '../../constants/theme';
import { useCoverPhoto } from '../../hooks/useListingPhotos';

export default function ListingThumbnail({ listingId }) {
  return <PhotoImage photo={useCoverPhoto(listingId)} size="thumbnail" style={styles.photo} />;
}

const styles = StyleSheet.create({
  photo: { width: 64, height: 48, borderRadius: RADIUS.tile },
});
