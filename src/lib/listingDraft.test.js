import fc from 'fast-check';

import { arrangePhotos } from './listing';
import {
  addPhotos,
  buildListingWrites,
  createDraft,
  listDraftPhotos,
  movePhoto,
  removePhoto,
  setCoverPhoto,
} from './listingDraft';

const buildSavedPhotos = (photoIds, coverPhotoId) =>
  arrangePhotos(
    { photoIds, coverPhotoId },
    photoIds.map((id) => ({ id })),
  );

const summarizePhotos = (photos) => ({
  ids: photos.map(({ id }) => id),
  coverIds: photos.filter(({ isCover }) => isCover).map(({ id }) => id),
});

/** Returns the next draft, and the order and cover that the rule requires after the operation. */
function applyOperation(draft, photos, { type, first, second }, newId) {
  const { ids, coverIds } = summarizePhotos(photos);
  if (type === 'add' || ids.length === 0) {
    return [addPhotos(draft, photos, [{ id: newId }]), { ids: [...ids, newId], coverIds: [coverIds[0] ?? newId] }];
  }
  const [index, toIndex] = [first % ids.length, second % ids.length];
  const otherIds = ids.filter((id) => id !== ids[index]);
  if (type === 'star') return [setCoverPhoto(draft, photos, ids[index]), { ids, coverIds: [ids[index]] }];
  if (type === 'reorder') {
    return [movePhoto(draft, photos, index, toIndex), { ids: otherIds.toSpliced(toIndex, 0, ids[index]), coverIds }];
  }
  const expected = { ids: otherIds, coverIds: photos[index].isCover ? otherIds.slice(0, 1) : coverIds };
  return [removePhoto(draft, photos, ids[index]), expected];
}

function applyWrites(savedPhotos, writes) {
  const listIds = (type) => writes.filter((write) => write.type === type).map(({ recordId }) => recordId);
  const order = writes.find(({ type }) => type === 'patchListing')?.body;
  const photos = [...savedPhotos, ...listIds('uploadPhoto').map((id) => ({ id }))].filter(
    ({ id }) => !listIds('deletePhoto').includes(id),
  );
  return order ? arrangePhotos(order, photos.reverse()) : photos;
}

test('keeps exactly one cover, before and after saving, for any sequence of add, delete, reorder and star', () => {
  const operationArbitrary = fc.record({
    type: fc.constantFrom('add', 'delete', 'reorder', 'star'),
    first: fc.nat(),
    second: fc.nat(),
  });

  fc.assert(
    fc.property(
      fc.subarray(['a', 'b', 'c', 'd']),
      fc.array(operationArbitrary, { size: 'medium', maxLength: 25 }),
      (ids, operations) => {
        const savedPhotos = buildSavedPhotos(ids, 'c');
        let draft = createDraft('listing');
        let expected = summarizePhotos(savedPhotos);
        operations.forEach((operation, index) => {
          [draft, expected] = applyOperation(draft, listDraftPhotos(draft, savedPhotos), operation, `new${index}`);
          expect(summarizePhotos(listDraftPhotos(draft, savedPhotos))).toEqual(expected);
        });
        expect(summarizePhotos(applyWrites(savedPhotos, buildListingWrites(draft, savedPhotos, {})))).toEqual(expected);
      },
    ),
    { seed: 4, numRuns: 300 },
  );
});

test('keeps a photo that another device added while the draft was open', () => {
  const draft = movePhoto(createDraft('listing'), buildSavedPhotos(['a', 'b']), 1, 0);

  const writes = buildListingWrites(draft, buildSavedPhotos(['a', 'b', 'c']), {});

  expect(writes.slice(1)).toEqual([
    { type: 'patchListing', recordId: 'listing', body: { photoIds: ['b', 'a', 'c'], coverPhotoId: 'a' } },
  ]);
});

test('writes only the listing when no photo changed', () => {
  const writes = buildListingWrites(createDraft('listing'), buildSavedPhotos(['a']), { address: '9 Elm St' });

  expect(writes).toEqual([{ type: 'putListing', recordId: 'listing', body: { address: '9 Elm St' } }]);
});
