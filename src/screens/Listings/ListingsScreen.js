import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import ListingCard from './ListingCard';
import FirstSyncState from '../../components/FirstSyncState';
import Button from '../../components/ui/Button';
import Chip from '../../components/ui/Chip';
import ChipRow from '../../components/ui/ChipRow';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';
import ScreenScrollView from '../../components/ui/ScreenScrollView';
import { SPACING, TABLET_MIN_WIDTH } from '../../constants/theme';
import useNow from '../../hooks/useNow';
import usePhotoCache from '../../hooks/usePhotoCache';
import { useCollection, useRecordsByOpenHouse } from '../../hooks/useRecords';
import useRefresh from '../../hooks/useRefresh';
import { getListingStatus, LISTING_STATUSES } from '../../lib/listing';
import { describeActivity } from '../../lib/listingActivity';
import { groupBy } from '../../lib/objects';
import { getOpenHouseStatus } from '../../lib/openHouse';
import { formatCount, joinDetails } from '../../lib/text';
import { compareNewestFirst } from '../../lib/time';
import useListPadding from '../../styles/useListPadding';

const FILTERS = [{ value: undefined, label: 'All' }, ...LISTING_STATUSES];
const CELL_PADDING = SPACING.md / 2;
// Each card holds a decoded photo, so few are mounted: the first rows, then this number of screen heights.
const INITIAL_ROW_COUNT = 4;
const WINDOW_SIZE = 7;

export default function ListingsScreen({ navigation }) {
  const listings = useCollection('listings');
  const openHouses = useCollection('openHouses');
  const visitorsByOpenHouse = useRecordsByOpenHouse('visitors');
  const now = useNow();
  const refreshProps = useRefresh();
  const { paddingHorizontal, paddingBottom } = useListPadding();
  const columnCount = useWindowDimensions().width >= TABLET_MIN_WIDTH ? 2 : 1;
  const [statusFilter, setStatusFilter] = useState();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  usePhotoCache();

  const rows = useMemo(() => {
    const openHousesByListing = groupBy(openHouses.values(), (openHouse) => openHouse.listingId);
    return [...listings.values()]
      .filter((listing) => !statusFilter || listing.status === statusFilter)
      .sort(compareNewestFirst)
      .map((listing) => ({
        listing,
        activity: describeActivity(openHousesByListing.get(listing.id) ?? [], visitorsByOpenHouse, now),
      }));
  }, [listings, now, openHouses, statusFilter, visitorsByOpenHouse]);

  function addListing() {
    setStatusFilter(undefined);
    navigation.navigate('ListingEditor');
  }

  if (listings.size === 0) {
    return (
      <Screen>
        <Header variant="tab" title="Listings" />
        <FirstSyncState hasPhoto>
          <ScreenScrollView>
            <EmptyState
              icon="home-outline"
              title="Add your first listing"
              message="An address and one photo are all you need to host an open house."
            >
              <Button label="Add listing" icon="add" onPress={addListing} />
            </EmptyState>
          </ScreenScrollView>
        </FirstSyncState>
      </Screen>
    );
  }

  const liveCount = [...openHouses.values()].filter((house) => getOpenHouseStatus(house, now) === 'live').length;
  const subtitle = joinDetails(
    formatCount(listings.size, 'listing'),
    liveCount > 0 && formatCount(liveCount, 'live open house'),
  );

  return (
    <Screen>
      <Header variant="tab" title="Listings" subtitle={subtitle}>
        <Button label="Add" aria-label="Add listing" icon="add" variant="tinted" onPress={addListing} />
      </Header>
      <ChipRow>
        {FILTERS.map(({ value, label }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={value === statusFilter}
            onPress={() => setStatusFilter(value)}
          />
        ))}
      </ChipRow>
      {rows.length === 0 ? (
        <ScreenScrollView>
          <EmptyState
            icon={getListingStatus(statusFilter).icon}
            title={`No listings are ${getListingStatus(statusFilter).label.toLowerCase()}`}
            message="Open a listing to change its status."
          >
            <Button label="Show all listings" variant="tinted" onPress={() => setStatusFilter(undefined)} />
          </EmptyState>
        </ScreenScrollView>
      ) : (
        <FlatList
          ref={listRef}
          key={`${statusFilter}/${columnCount}`}
          data={rows}
          numColumns={columnCount}
          keyExtractor={(row) => row.listing.id}
          renderItem={({ item }) => (
            <View style={[styles.cell, columnCount > 1 && styles.halfWidth]}>
              <ListingCard listing={item.listing} activity={item.activity} />
            </View>
          )}
          initialNumToRender={INITIAL_ROW_COUNT}
          windowSize={WINDOW_SIZE}
          contentContainerStyle={{ paddingHorizontal: paddingHorizontal - CELL_PADDING, paddingBottom }}
          {...refreshProps}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: SPACING.md },
  halfWidth: { width: '50%' },
});
