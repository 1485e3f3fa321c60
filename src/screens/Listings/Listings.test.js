import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPickedPhoto } from '../../../test/photos.fake';
import { buildListing, buildOpenHouse, buildPhoto, buildVisitor, getTimestamp } from '../../../test/records';
import { findDialog, getCurrentRoute, navigateTo, renderApp } from '../../../test/renderApp';
import { buildErrorResponse } from '../../../test/server.fake';

const findButton = (name) => screen.findByRole('button', { name });
const pressButton = async (user, name) => user.press(await findButton(name));
const fillField = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function pickPhotos({ user, services }, result, source = 'Choose from library') {
  services.photoPicker.pickPhotos.mockResolvedValueOnce({ status: 'picked', photos: [], ...result });
  await pressButton(user, 'Add photos');
  await pressButton(user, source);
}

async function renderListing(routeName, { listing = buildListing(), photoCount = 1, records, prepare } = {}) {
  const photos = Array.from({ length: photoCount }, (_, position) => buildPhoto(listing, { position }));
  const route = [routeName, { listingId: listing.id }];
  const app = await renderApp({ records: { listings: [listing], photos, ...records }, route, prepare });
  return { ...app, listing, photos };
}

describe('list', () => {
  test('offers to add the first listing', async () => {
    const { user } = await renderApp();
    await screen.findByText('Add your first listing');

    await pressButton(user, 'Add listing');

    expect(getCurrentRoute().name).toBe('ListingEditor');
  });

  test('shows only the listings with the chosen status', async () => {
    const listings = [buildListing(), buildListing({ address: '9 Waverly Row', status: 'sold' })];
    const { user } = await renderApp({ records: { listings } });

    await user.press(await screen.findByRole('radio', { name: 'Sold' }));

    expect(await findButton(/^9 Waverly Row, Sold/)).toBeOnTheScreen();
    expect(screen.queryByText(listings[0].address)).toBeNull();
  });

  test('stores the photos of a live open house on the device', async () => {
    const listing = buildListing();
    const photo = buildPhoto(listing);

    const { services } = await renderApp({
      records: { listings: [listing], photos: [photo], openHouses: [buildOpenHouse(listing)] },
    });

    await waitFor(() => expect(services.fileStore.getPhotoUri(photo.id)).toBeDefined());
  });
});

describe('editor', () => {
  test('saves a new listing once, with its photos in the chosen order', async () => {
    const app = await renderApp({ route: ['ListingEditor'] });
    const [first, second] = [buildPickedPhoto(), buildPickedPhoto()];
    await pickPhotos(app, { photos: [first, second] });
    fireEvent(await findButton('Reorder photo 2'), 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } });
    await pressButton(app.user, 'Make photo 1 the cover');
    await fillField('Address', '9 Elm St');
    await fillField('Price', '729k');

    const saveButton = await findButton('Save');
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await waitFor(() => expect(getCurrentRoute().name).toBe('ListingDetail'));
    expect(app.listMutations()).toMatchObject([
      { type: 'putListing', body: { address: '9 Elm St', price: 72_900_000 } },
      { type: 'uploadPhoto', recordId: second.id },
      { type: 'uploadPhoto', recordId: first.id },
      { type: 'patchListing', body: { photoIds: [second.id, first.id], coverPhotoId: second.id } },
    ]);
    expect([...app.services.storage.items.keys()].join()).not.toMatch('listingDrafts');
  });

  test('requires an address and a photo', async () => {
    const { user, listMutations } = await renderApp({ route: ['ListingEditor'] });

    await pressButton(user, 'Save');

    expect(screen.getByText('Enter the address.')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one photo.')).toBeOnTheScreen();
    expect(listMutations()).toEqual([]);
  });

  test('links to the system settings when permission is denied', async () => {
    const app = await renderApp({ route: ['ListingEditor'] });
    await pickPhotos(app, { status: 'denied' }, 'Take a photo');

    await app.user.press((await findDialog()).getByRole('button', { name: 'Open Settings' }));

    expect(app.services.system.openSettings).toHaveBeenCalled();
  });

  test('restores the draft after a restart', async () => {
    const app = await renderApp({ route: ['ListingEditor'] });
    await pickPhotos(app, { photos: [buildPickedPhoto()] });
    await findButton('Cover: photo 1');
    await fillField('Address', '9 Elm St');

    await app.restartApp();
    await navigateTo('ListingEditor');

    expect(await screen.findByLabelText('Address')).toHaveDisplayValue('9 Elm St');
    expect(await findButton('Cover: photo 1')).toBeOnTheScreen();
  });

  test('deletes the draft when it is discarded', async () => {
    const { user } = await renderApp({ route: ['ListingEditor'] });
    await fillField('Address', '9 Elm St');

    await pressButton(user, 'Close');
    await user.press((await findDialog()).getByRole('button', { name: 'Discard' }));
    await pressButton(user, 'Add listing');

    expect(await screen.findByLabelText('Address')).toHaveDisplayValue('');
  });

  test('asks the picker for no more photos than fit', async () => {
    const app = await renderListing('ListingEditor', { photoCount: 29 });

    await pickPhotos(app, { photos: [buildPickedPhoto()] });

    expect(await screen.findByText(/A listing can have up to 30 photos/)).toBeOnTheScreen();
    expect(app.services.photoPicker.pickPhotos).toHaveBeenCalledWith({ source: 'library', limit: 1 });
  });

  test('uploads a failed photo again on Retry', async () => {
    const app = await renderListing('ListingEditor');
    const photo = buildPickedPhoto();
    app.server.handle('POST /listings/', buildErrorResponse(422, 'invalid_image'));
    await pickPhotos(app, { photos: [photo] });
    await findButton('Remove photo 2');
    await pressButton(app.user, 'Save');
    await waitFor(() => expect(getCurrentRoute().name).toBe('Listings'));
    await navigateTo('ListingEditor', { listingId: app.listing.id });
    const retryButton = await findButton('Retry uploading photo 2');
    app.server.handle('POST /listings/', { body: buildPhoto(app.listing, photo) });

    await app.user.press(retryButton);

    await waitFor(() => expect(app.listMutations().map(({ type }) => type)).toEqual(['putListing', 'patchListing']));
  });
});

describe('detail', () => {
  test('copies the link of a page once it is published', async () => {
    const { user, services, listing } = await renderListing('ListingDetail');

    fireEvent(await screen.findByLabelText('Publish page'), 'valueChange', true);
    await pressButton(user, 'Copy link');

    expect(services.share.copyText).toHaveBeenCalledWith(`https://doorbook.example/p/${listing.pageSlug}`);
  });

  test('says why a listing that has not uploaded has no link', async () => {
    await renderListing('ListingDetail', { listing: buildListing({ pagePublished: true, pageSlug: undefined }) });

    expect(await screen.findByText('The link will be ready once this listing has uploaded.')).toBeOnTheScreen();
  });

  test('offers to cancel upcoming open houses when the listing is sold', async () => {
    const listing = buildListing();
    const openHouse = buildOpenHouse(listing, { startsAt: getTimestamp(24), endsAt: getTimestamp(26) });
    const { user, listMutations } = await renderListing('ListingDetail', {
      listing,
      records: { openHouses: [openHouse] },
    });

    await pressButton(user, 'Status: Active');
    await user.press(await screen.findByRole('radio', { name: 'Sold' }));
    await user.press((await findDialog()).getByRole('button', { name: 'Yes, cancel' }));

    await screen.findByText('Cancelled. Your leads are kept.');
    expect(listMutations()).toMatchObject([
      { type: 'patchListing', body: { status: 'sold' } },
      { type: 'deleteOpenHouse', recordId: openHouse.id },
    ]);
  });

  test('asks once when "Delete listing" is tapped twice', async () => {
    const { user } = await renderListing('ListingDetail');
    const deleteButton = await findButton('Delete listing');
    fireEvent.press(deleteButton);
    fireEvent.press(deleteButton);

    await user.press((await findDialog()).getByRole('button', { name: 'Cancel' }));

    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
  });

  test('deletes the listing with the number of its leads', async () => {
    const listing = buildListing();
    const openHouse = buildOpenHouse(listing);
    const records = { openHouses: [openHouse], visitors: [buildVisitor(openHouse)] };
    const { user, listMutations } = await renderListing('ListingDetail', { listing, records });

    await pressButton(user, 'Delete listing');
    await user.press((await findDialog()).getByRole('button', { name: 'Delete with 1 lead' }));

    await screen.findByText('Add your first listing');
    expect(listMutations()).toMatchObject([{ type: 'deleteListing', body: { visitorCount: 1 } }]);
  });
});

describe('slideshow', () => {
  async function renderSlideshow() {
    const listing = buildListing({ price: 72_900_000 });
    const openHouse = buildOpenHouse(listing);
    const photos = [0, 1].map((position) => buildPhoto(listing, { position }));
    await renderApp({
      records: { listings: [listing], photos, openHouses: [openHouse] },
      deviceState: { kiosk: { lock: { openHouseId: openHouse.id, mode: 'slideshow' } } },
    });
    await screen.findByText('$729,000');
  }

  test('shows each photo for 6 seconds and loops', async () => {
    const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
    await renderSlideshow();
    const [advanceSlide] = setIntervalSpy.mock.calls.find(([, intervalMs]) => intervalMs === 6_000);
    setIntervalSpy.mockRestore();
    const shownLabels = [];

    for (let slideCount = 0; slideCount < 3; slideCount++) {
      shownLabels.push(screen.getByRole('img', { name: /^Photo/ }).props['aria-label']);
      act(advanceSlide);
    }

    expect(shownLabels).toEqual(['Photo 1 of 2', 'Photo 2 of 2', 'Photo 1 of 2']);
  });

  test('reveals "Sign in" and the exit on a tap', async () => {
    await renderSlideshow();
    expect(screen.queryByRole('button', { name: 'Exit slideshow' })).toBeNull();

    fireEvent.press(await findButton('Show controls'));

    expect(await findButton('Sign in')).toBeOnTheScreen();
    expect(await findButton('Exit slideshow')).toBeOnTheScreen();
  });
});
