import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildEmailTemplate, buildListing, buildOpenHouse, buildPremiumAgent } from '../../../test/records';
import { findDialog, getCurrentRoute, renderApp } from '../../../test/renderApp';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props) => require('react').createElement('NativePicker', { testID: 'nativePicker', ...props }),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const listing = buildListing();
const template = buildEmailTemplate();
const openHouse = buildOpenHouse(listing, { templateId: template.id, notice: 'Cameras on site', phoneCountry: 'DE' });

const getButton = (name) => screen.getByRole('button', { name });
const renderNewEditor = (records) =>
  renderApp({ records: { listings: [listing], ...records }, route: ['OpenHouseEditor'] });
const renderEditor = (params = { openHouseId: openHouse.id }) =>
  renderApp({
    agent: buildPremiumAgent(),
    records: { listings: [listing], emailTemplates: [template], openHouses: [openHouse] },
    route: ['OpenHouseEditor', params],
  });

async function pickTime(user, fieldName, timestamp) {
  await user.press(getButton(fieldName));
  if (Platform.OS === 'android') {
    await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(timestamp)));
  } else {
    fireEvent(screen.getByTestId('nativePicker'), 'valueChange', {}, new Date(timestamp));
    await user.press(getButton('Done'));
    await waitFor(() => expect(screen.queryByTestId('nativePicker')).toBeNull());
  }
}

test('creates a live open house with the suggested questions and template', async () => {
  const { user, listMutations } = await renderNewEditor();

  await user.press(getButton('Use the suggested template'));
  await user.press(getButton('Create open house'));

  expect(await screen.findByText('Signed in so far')).toBeOnTheScreen();
  const [questionSet, emailTemplate, created] = listMutations();
  expect([questionSet.type, emailTemplate.type]).toEqual(['putQuestionSet', 'putEmailTemplate']);
  expect(created.body).toMatchObject({
    listingId: listing.id,
    questionSetId: questionSet.recordId,
    templateId: emailTemplate.recordId,
    phoneCountry: 'US',
  });
});

test('stores one open house after a double tap', async () => {
  const { listMutations } = await renderNewEditor();
  const button = getButton('Create open house');

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText('Signed in so far');
  expect(listMutations().map(({ type }) => type)).toEqual(['putQuestionSet', 'putOpenHouse']);
});

test('asks for a listing when none is chosen', async () => {
  const { user, listMutations } = await renderNewEditor({ listings: [listing, buildListing()] });

  await user.press(getButton('Create open house'));

  expect(screen.getByText('Choose the home you’re showing.')).toBeOnTheScreen();
  expect(listMutations()).toEqual([]);
});

test('saves picked times that cross midnight, and keeps the other fields', async () => {
  const { user, listMutations } = await renderEditor();

  await pickTime(user, /^Date:/, '2027-03-13T12:00-06:00');
  await pickTime(user, /^Starts:/, '2027-03-13T22:00-06:00');
  await pickTime(user, /^Ends:/, '2027-03-13T04:00-06:00');
  await user.press(getButton('Save changes'));

  await waitFor(() => expect(listMutations()).toHaveLength(1));
  expect(listMutations()[0].body).toMatchObject({
    startsAt: '2027-03-14T04:00:00.000Z',
    endsAt: '2027-03-14T09:00:00.000Z',
    timeZone: 'America/Chicago',
    notice: 'Cameras on site',
    phoneCountry: 'DE',
  });
});

test('shows when the follow-ups go out as the delay changes', async () => {
  const { user } = await renderEditor();

  await user.press(getButton('One hour more'));

  expect(screen.getByText(/^Follow-ups go out at 7:00 PM/)).toBeOnTheScreen();
});

test('refuses a delay over 72 hours', async () => {
  const { user, listMutations } = await renderEditor();

  fireEvent.changeText(screen.getByLabelText('Hours to wait after the end'), '96');
  await user.press(getButton('Save changes'));

  expect(screen.getByText('Enter a whole number of hours, from 0 to 72.')).toBeOnTheScreen();
  expect(listMutations()).toEqual([]);
});

test('duplicates an open house into the next week', async () => {
  const { user, listMutations } = await renderEditor({ duplicateOfId: openHouse.id });

  await user.press(getButton('Create open house'));

  expect(await screen.findByText('Sun, Jan 17, 1:00 – 4:00 PM')).toBeOnTheScreen();
  expect(listMutations().at(-1).recordId).not.toBe(openHouse.id);
});

test('opens the paywall and stores nothing for a fourth free open house', async () => {
  const { user, listMutations } = await renderNewEditor({ openHouses: [1, 2, 3].map(() => buildOpenHouse(listing)) });

  await user.press(getButton('Create open house'));

  expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { reason: 'openHouseLimit' } });
  expect(listMutations()).toEqual([]);
});

test('stays open when storage is full, and saves on the next try', async () => {
  const { user, services } = await renderNewEditor();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  services.storage.isFull = true;

  await user.press(getButton('Create open house'));
  await screen.findByText(/this device is out of space/);
  services.storage.isFull = false;
  await user.press(getButton('Create open house'));

  expect(await screen.findByText('Signed in so far')).toBeOnTheScreen();
});

test('asks before discarding changes', async () => {
  const { user } = await renderEditor();

  fireEvent.changeText(screen.getByLabelText('Notice (optional)'), 'Shoes off');
  await user.press(getButton('Close'));

  expect((await findDialog()).getByText('Discard your changes?')).toBeOnTheScreen();
});
