import { formatNumber, joinDetails } from './text';

export const LISTING_STATUSES = [
  { value: 'active', label: 'Active', tone: 'success', icon: 'home-outline' },
  { value: 'pending', label: 'Pending', tone: 'warning', icon: 'hourglass-outline' },
  { value: 'sold', label: 'Sold', tone: 'neutral', icon: 'key-outline', isClosed: true },
  { value: 'off_market', label: 'Off market', tone: 'neutral', icon: 'eye-off-outline', isClosed: true },
];

export const getListingStatus = (status) => LISTING_STATUSES.find(({ value }) => value === status);

/** Returns the address of the property page, or undefined until the listing has reached the server. */
export function getPageUrl(listing, publicUrl) {
  return listing.pageSlug && `${publicUrl}/p/${listing.pageSlug}`;
}

/** Returns the part of the address before its first comma: "48 Ridgeline Terrace". */
export function getStreet(listing) {
  return listing ? listing.address.split(',')[0].trim() || listing.address : 'Deleted listing';
}

/** Formats cents as "$729,000". Returns undefined for a listing without a price. */
export function formatPrice(cents) {
  if (cents === undefined || cents === null) return undefined;
  const fraction = cents % 100 === 0 ? '' : `.${String(cents % 100).padStart(2, '0')}`;
  return `$${formatNumber(Math.floor(cents / 100))}${fraction}`;
}

/** "4 bd · 3.5 ba · 3,120 sq ft" */
export function formatFacts({ beds, baths, areaSqft }) {
  return joinDetails(
    beds === 0 ? 'Studio' : beds && `${beds} bd`,
    baths && `${baths} ba`,
    areaSqft && `${formatNumber(areaSqft)} sq ft`,
  );
}

/**
 * Returns the listing's photos in order, with exactly one `isCover`, by the server's rule: those named in
 * `photoIds` come first, and position 0 is the cover unless `coverPhotoId` names a photo that exists.
 */
export function arrangePhotos(listing, photos) {
  const getRank = (photo) => {
    const index = listing.photoIds.indexOf(photo.id);
    return index >= 0 ? index : listing.photoIds.length + (photo.position ?? photos.length);
  };
  const orderedPhotos = [...photos].sort((first, second) => getRank(first) - getRank(second));
  const cover = orderedPhotos.find((photo) => photo.id === listing.coverPhotoId) ?? orderedPhotos[0];
  return orderedPhotos.map((photo, position) => ({ ...photo, position, isCover: photo === cover }));
}
