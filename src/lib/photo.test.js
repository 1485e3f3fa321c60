import { getContentFit, getStoredSize, storePickedPhotos } from './photo';

test.each([
  [4032, 3024, { width: 2048, height: 1536 }],
  [3024, 4032, { width: 1536, height: 2048 }],
  [800, 600, { width: 800, height: 600 }],
])('stores a photo of %i by %i as %j', (width, height, expected) => {
  expect(getStoredSize({ width, height })).toEqual(expected);
});

test.each([
  [1600, 1067, 'cover'],
  [1067, 1600, 'contain'],
  [4000, 1000, 'contain'],
])('fits a photo of %i by %i into a landscape tablet with %s', (width, height, expected) => {
  expect(getContentFit({ width, height }, { width: 1180, height: 820 })).toBe(expected);
});

test('keeps the other picked photos when one cannot be stored', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const storePhoto = async (id) => (id === 'damaged' ? Promise.reject(new Error('Decoding failed')) : { id });

  const result = await storePickedPhotos(['a', 'damaged', 'b'], storePhoto);

  expect(result).toEqual({ status: 'picked', photos: [{ id: 'a' }, { id: 'b' }], failedCount: 1 });
});
