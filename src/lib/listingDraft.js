import { moveItem } from './arrays';
import { arrangePhotos } from './listing';
import { MAX_PHOTO_COUNT } from '../constants/limits';

// A draft holds only what the agent changed, so a save keeps what another device changed meanwhile.
// Each `photos` parameter is the result of listDraftPhotos.

const getId = ({ id }) => id;
const getCoverId = (photos) => photos.find((photo) => photo.isCover)?.id;

export const createDraft = (listingId) => ({ listingId, fields: {}, addedPhotos: [], removedPhotoIds: [] });

/** Returns the photos that the editor shows. `savedPhotos` are the listing's own, arranged. */
export function listDraftPhotos(draft, savedPhotos) {
  const savedIds = savedPhotos.map(getId);
  const photos = [...savedPhotos, ...draft.addedPhotos.filter(({ id }) => !savedIds.includes(id))];
  return arrangePhotos(
    { photoIds: draft.photoIds ?? savedIds, coverPhotoId: draft.coverPhotoId ?? getCoverId(savedPhotos) },
    photos.filter(({ id }) => !draft.removedPhotoIds.includes(id)),
  );
}

function setPhotoOrder(draft, photos) {
  return { ...draft, photoIds: photos.map(getId), coverPhotoId: getCoverId(photos) ?? photos[0]?.id };
}

export function addPhotos(draft, photos, pickedPhotos) {
  return setPhotoOrder({ ...draft, addedPhotos: [...draft.addedPhotos, ...pickedPhotos] }, [
    ...photos,
    ...pickedPhotos,
  ]);
}

export function removePhoto(draft, photos, photoId) {
  const isOtherPhoto = ({ id }) => id !== photoId;
  const addedPhotos = draft.addedPhotos.filter(isOtherPhoto);
  const removedPhotoIds = [...draft.removedPhotoIds, photoId];
  return setPhotoOrder({ ...draft, addedPhotos, removedPhotoIds }, photos.filter(isOtherPhoto));
}

export function movePhoto(draft, photos, fromIndex, toIndex) {
  return setPhotoOrder(draft, moveItem(photos, fromIndex, toIndex));
}

export function setCoverPhoto(draft, photos, photoId) {
  return { ...setPhotoOrder(draft, photos), coverPhotoId: photoId };
}

export function hasPhotoChanges(photos, savedPhotos) {
  return photos.map(getId).join() !== savedPhotos.map(getId).join() || getCoverId(photos) !== getCoverId(savedPhotos);
}

/** Returns the writes that save `draft`. `values` is the body of its putListing. */
export function buildListingWrites(draft, savedPhotos, values) {
  const { listingId } = draft;
  const photos = listDraftPhotos(draft, savedPhotos);
  const savedIds = savedPhotos.map(getId);
  const put = { type: 'putListing', recordId: listingId, body: values };
  if (!hasPhotoChanges(photos, savedPhotos)) return [put];

  const order = { photoIds: photos.slice(0, MAX_PHOTO_COUNT).map(getId), coverPhotoId: getCoverId(photos) };
  return [
    put,
    // Deletions come first, so that a full listing has room for the uploads.
    ...savedIds.filter((id) => draft.removedPhotoIds.includes(id)).map((id) => ({ type: 'deletePhoto', recordId: id })),
    ...photos
      .filter(({ id }) => !savedIds.includes(id))
      .map(({ id, width, height }) => ({ type: 'uploadPhoto', recordId: id, body: { listingId, width, height } })),
    { type: 'patchListing', recordId: listingId, body: order },
  ];
}
