import { useMemo } from 'react';

import ListingThumbnail from './ListingThumbnail';
import RecordField from './RecordField';
import { useCollection } from '../../hooks/useRecords';
import { formatFacts, formatPrice } from '../../lib/listing';
import { joinDetails } from '../../lib/text';
import { compareNewestFirst } from '../../lib/time';

function compareActiveFirst(first, second) {
  return Number(second.status === 'active') - Number(first.status === 'active') || compareNewestFirst(first, second);
}

export default function ListingField({ listingId, error, onChange }) {
  const listings = useCollection('listings');
  const options = useMemo(
    () =>
      [...listings.values()].sort(compareActiveFirst).map((listing) => ({
        value: listing.id,
        label: listing.address,
        description: joinDetails(formatPrice(listing.price), formatFacts(listing)),
        leading: <ListingThumbnail listingId={listing.id} />,
      })),
    [listings],
  );

  return (
    <RecordField
      label="Listing"
      placeholder={options.length > 0 ? 'Choose a listing' : 'Add a listing'}
      options={options}
      value={listingId}
      error={error}
      onChange={onChange}
      createLabel="New listing"
      editorName="ListingEditor"
    />
  );
}
