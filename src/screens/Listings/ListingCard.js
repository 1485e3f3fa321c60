import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import ListingPriceRow from './ListingPriceRow';
import PhotoImage from '../../components/PhotoImage';
import AppText from '../../components/ui/AppText';
import Badge from '../../components/ui/Badge';
import Card from '../../components/ui/Card';
import Icon from '../../components/ui/Icon';
import { SPACING } from '../../constants/theme';
import { useListingPhotos } from '../../hooks/useListingPhotos';
import { formatFacts, formatPrice, getListingStatus } from '../../lib/listing';
import { SYNC_BADGES } from '../../lib/syncBadges';
import common from '../../styles/common';

export default memo(function ListingCard({ listing, activity }) {
  const navigation = useNavigation();
  const photos = useListingPhotos(listing.id);
  const status = getListingStatus(listing.status);
  const syncStates = [listing, ...photos].map((record) => record.syncState);
  const syncBadge = SYNC_BADGES[['failed', 'pending'].find((state) => syncStates.includes(state))];
  const details = [status.label, formatPrice(listing.price), formatFacts(listing), activity, syncBadge?.label];

  return (
    <Card
      isFlush
      aria-label={[listing.address, ...details].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
      style={styles.card}
    >
      <PhotoImage photo={photos.find((photo) => photo.isCover)} style={styles.photo}>
        <View style={styles.badges}>
          <Badge label={status.label} tone={status.tone} />
          {syncBadge && <Badge {...syncBadge} />}
        </View>
      </PhotoImage>
      <View style={styles.details}>
        <ListingPriceRow listing={listing} />
        <AppText variant="strong" numberOfLines={2}>
          {listing.address}
        </AppText>
        <View style={styles.activity}>
          <Icon name="people-outline" size={16} color="textSecondary" />
          <AppText variant="secondary" numberOfLines={2} style={common.grow}>
            {activity}
          </AppText>
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  photo: { width: '100%', aspectRatio: 2 },
  badges: { ...common.wrap, justifyContent: 'space-between', padding: SPACING.md },
  details: { gap: 2, paddingHorizontal: 14, paddingVertical: SPACING.md },
  activity: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 2 },
});
