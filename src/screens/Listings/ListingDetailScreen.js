import { StyleSheet, View } from 'react-native';

import ListingGallery from './ListingGallery';
import ListingPriceRow from './ListingPriceRow';
import ListingStatusField from './ListingStatusField';
import PropertyPageCard from './PropertyPageCard';
import UploadBanner from './UploadBanner';
import MissingRecordScreen from '../../components/MissingRecordScreen';
import AppText from '../../components/ui/AppText';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';
import ScreenScrollView from '../../components/ui/ScreenScrollView';
import SectionLabel from '../../components/ui/SectionLabel';
import { SPACING } from '../../constants/theme';
import useConfirmDeletion from '../../hooks/useConfirmDeletion';
import useExclusiveAction from '../../hooks/useExclusiveAction';
import useFeedback from '../../hooks/useFeedback';
import { useListingPhotos } from '../../hooks/useListingPhotos';
import useNow from '../../hooks/useNow';
import { useCollection, useRecord } from '../../hooks/useRecords';
import useWrite from '../../hooks/useWrite';
import { getStreet } from '../../lib/listing';
import { sortListingOpenHouses } from '../../lib/listingActivity';
import { formatCount, joinDetails } from '../../lib/text';
import OpenHouseCard from '../OpenHouses/OpenHouseCard';

export default function ListingDetailScreen({ navigation, route }) {
  const { listingId } = route.params;
  const listing = useRecord('listings', listingId);
  const photos = useListingPhotos(listingId);
  const openHouses = sortListingOpenHouses(
    [...useCollection('openHouses').values()].filter((openHouse) => openHouse.listingId === listingId),
    useNow(),
  );
  const write = useWrite();
  const confirmDeletion = useConfirmDeletion();
  const { showToast } = useFeedback();
  const [, runAction] = useExclusiveAction();

  async function deleteListing() {
    const visitorCount = await confirmDeletion({ noun: 'listing', openHouseIds: openHouses.map(({ id }) => id) });
    if (visitorCount === undefined) return;
    if (!(await write({ type: 'deleteListing', recordId: listingId, body: { visitorCount } }))) return;
    navigation.goBack();
    showToast('Listing deleted');
  }

  if (!listing) return <MissingRecordScreen noun="listing" />;
  const subtitle = joinDetails(
    formatCount(photos.length, 'photo'),
    openHouses.length > 0 && formatCount(openHouses.length, 'open house'),
  );

  return (
    <Screen>
      <Header title={getStreet(listing)} subtitle={subtitle}>
        <Button label="Edit" variant="tinted" onPress={() => navigation.navigate('ListingEditor', { listingId })} />
      </Header>
      <ScreenScrollView>
        {listing.syncState === 'failed' && (
          <Banner tone="danger" message="A change to this listing didn’t upload. It’s saved on this device.">
            <Button label="See why" variant="plain" onPress={() => navigation.navigate('SyncStatus')} />
          </Banner>
        )}
        <Card isFlush>
          <ListingGallery photos={photos} />
          <View style={styles.summary}>
            <View style={styles.facts}>
              <ListingPriceRow listing={listing} />
              <AppText variant="strong">{listing.address}</AppText>
              {listing.listedBy ? <AppText variant="secondary">Listed by {listing.listedBy}</AppText> : null}
            </View>
            <ListingStatusField listing={listing} openHouses={openHouses} />
          </View>
        </Card>
        <UploadBanner listingId={listingId} photoCount={photos.length} />
        <Button
          label="New open house"
          icon="calendar-outline"
          onPress={() => navigation.navigate('OpenHouseEditor', { listingId })}
        />
        <PropertyPageCard listing={listing} />
        {openHouses.length > 0 && <SectionLabel label="Open houses" />}
        {openHouses.map((openHouse) => (
          <OpenHouseCard key={openHouse.id} openHouse={openHouse} />
        ))}
        {listing.description ? (
          <>
            <SectionLabel label="Description" />
            <Card>
              <AppText selectable>{listing.description}</AppText>
            </Card>
          </>
        ) : null}
        <Button
          label="Delete listing"
          icon="trash-outline"
          variant="danger"
          onPress={() => runAction('delete', deleteListing)}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, padding: 14 },
  facts: { gap: 2 },
});
