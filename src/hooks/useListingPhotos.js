import { useMemo } from 'react';

import { useCollection, useRecord } from './useRecords';
import { arrangePhotos } from '../lib/listing';
import { groupBy } from '../lib/objects';

const groupsByView = new WeakMap();

/** Groups each view once, however many cards read it. */
function groupByListing(photos) {
  if (!groupsByView.has(photos)) {
    const groups = groupBy(photos.values(), (photo) => photo.listingId);
    groupsByView.set(photos, groups);
  }
  return groupsByView.get(photos);
}

/** Returns the listing's photos in order, those that wait for upload included. */
export function useListingPhotos(listingId) {
  const listing = useRecord('listings', listingId);
  const photos = useCollection('photos');
  return useMemo(
    () => (listing ? arrangePhotos(listing, groupByListing(photos).get(listing.id) ?? []) : []),
    [listing, photos],
  );
}

export function useCoverPhoto(listingId) {
  return useListingPhotos(listingId).find((photo) => photo.isCover);
}
