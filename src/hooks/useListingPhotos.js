import { useMemo } from 'react';

import { useCollection, useRecord } from './useRecords';
import { arrangePhotos } from '../lib/listing';

/** Returns the listing's photos in order, those that wait for upload included. */
export function useListingPhotos(listingId) {
  const listing = useRecord('listings', listingId);
  const photos = useCollection('photos');
  return useMemo(
    () =>
      listing
        ? arrangePhotos(
            listing,
            [...photos.values()].filter((photo) => photo.listingId === listing.id),
          )
        : [],
    [listing, photos],
  );
}

export function useCoverPhoto(listingId) {
  return useListingPhotos(listingId).find((photo) => photo.isCover);
}
