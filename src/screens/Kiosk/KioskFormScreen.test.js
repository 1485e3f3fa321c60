import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { advanceTimers, fillContact, fillField, pressButton, renderKiosk } from '../../../test/kiosk';
import { buildOpenHouse, buildQuestion, buildVisitor, getTimestamp, TEST_TIME } from '../../../test/records';
import { buildErrorResponse } from '../../../test/server.fake';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const TOMORROW = { startsAt: getTimestamp(24), endsAt: getTimestamp(27) };

beforeEach(() => jest.useFakeTimers());

async function signInVisitor() {
  fillContact();
  await pressButton('Sign in');
}

async function selectGermany() {
  await pressButton(/^Country/);
  fillField('Search country or code', 'Ger');
  fireEvent.press(screen.getByLabelText('Germany, +49'));
}

test('stores the visitor with the answers, the consent wording and the notice', async () => {
  const questions = [buildQuestion(), buildQuestion({ type: 'multi', label: 'Wishes', options: ['Pool', 'Yard'] })];
  const kiosk = await renderKiosk({ questions, openHouse: { notice: 'Cameras are in use.' } });
  fireEvent.press(screen.getByRole('radio', { name: 'No' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Yard' }));
  fireEvent.press(screen.getByRole('checkbox', { name: /may email me/ }));
  expect(screen.getByText('Cameras are in use.')).toBeOnTheScreen();

  await signInVisitor();

  expect(kiosk.listVisitorBodies()).toEqual([
    {
      openHouseId: kiosk.openHouse.id,
      firstName: 'Maya',
      lastName: 'Okafor',
      email: 'maya@example.com',
      answers: { [questions[0].id]: false, [questions[1].id]: ['Yard'] },
      consent: true,
      consentText:
        'Dana Whitfield of Larkspur Realty may email me about this home and similar ones. I can unsubscribe at any time.',
      noticeText: 'Cameras are in use.',
      createdAt: getTimestamp(),
    },
  ]);
});

test('stores no answer for a skipped optional question', async () => {
  const kiosk = await renderKiosk({ questions: [buildQuestion()] });

  await signInVisitor();

  expect(kiosk.listVisitorBodies()[0].answers).toEqual({});
});

test('blocks the submit while a required question is unanswered', async () => {
  const kiosk = await renderKiosk({ questions: [buildQuestion({ required: true })] });

  await signInVisitor();

  expect(screen.getByRole('alert', { name: /Please answer this question/ })).toBeOnTheScreen();
  expect(kiosk.listVisitorBodies()).toEqual([]);
});

test('measures the first error, to scroll to it, only after the keyboard has hidden', async () => {
  await renderKiosk();
  const measureLayout = View.prototype.measureLayout.mockClear();
  let finishHiding;
  KeyboardController.dismiss.mockReturnValueOnce(new Promise((resolve) => (finishHiding = resolve)));

  await pressButton('Sign in');
  expect(measureLayout).not.toHaveBeenCalled();
  await act(async () => finishHiding());

  expect(measureLayout).toHaveBeenCalledTimes(1);
});

test('shows the thank-you only after the write is durable', async () => {
  const { services } = await renderKiosk();
  const { multiSet } = services.storage;
  let finishWrite;
  jest.spyOn(services.storage, 'multiSet').mockImplementationOnce(async (pairs) => {
    await new Promise((resolve) => (finishWrite = resolve));
    await multiSet(pairs);
  });
  fillContact();

  await pressButton('Sign in');
  expect(screen.queryByText('Thank you, Maya')).toBeNull();
  await act(async () => finishWrite());

  expect(screen.getByText('Thank you, Maya')).toBeOnTheScreen();
});

test('shows the thank-you for 3 seconds', async () => {
  await renderKiosk();
  await signInVisitor();

  await advanceTimers(2_999);
  expect(screen.getByText('Thank you, Maya')).toBeOnTheScreen();
  await advanceTimers(1);

  expect(screen.queryByText(/Maya/)).toBeNull();
});

test('gives the next visitor no error, the default country and no consent', async () => {
  await renderKiosk();
  await pressButton('Sign in');
  await selectGermany();
  fireEvent.press(screen.getByRole('checkbox', { name: /may email me/ }));
  await signInVisitor();

  await advanceTimers(3_000);

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('');
  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByRole('button', { name: 'Country: United States, +1' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /may email me/ })).not.toBeChecked();
});

test('gives each visitor a new id', async () => {
  const kiosk = await renderKiosk();
  await signInVisitor();
  await advanceTimers(3_000);

  await signInVisitor();

  expect(new Set(kiosk.listMutations().map(({ recordId }) => recordId)).size).toBe(2);
});

test('stores one visitor on a double tap', async () => {
  const kiosk = await renderKiosk();
  fillContact();
  const button = screen.getByRole('button', { name: 'Sign in' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(kiosk.listVisitorBodies()).toHaveLength(1);
});

test('keeps the form filled when storage fails, and saves on the next try', async () => {
  const kiosk = await renderKiosk();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  kiosk.services.storage.isFull = true;

  await signInVisitor();
  expect(screen.getByRole('alert', { name: /Not saved/ })).toBeOnTheScreen();
  kiosk.services.storage.isFull = false;
  await pressButton('Sign in');

  expect(kiosk.listVisitorBodies()).toMatchObject([{ firstName: 'Maya', email: 'maya@example.com' }]);
});

test('shows the offline banner and thanks the visitor without a network', async () => {
  const { services } = await renderKiosk();

  await act(async () => services.network.setConnected(false));
  expect(await screen.findByText('Offline – saving on device')).toBeOnTheScreen();
  await signInVisitor();

  expect(screen.getByText('Thank you, Maya')).toBeOnTheScreen();
});

test('warns about an abandoned form, and clears it after 60 seconds', async () => {
  await renderKiosk();
  fillContact();

  await advanceTimers(45_000);
  expect(screen.getByText('Still there?')).toBeOnTheScreen();
  await advanceTimers(15_000);

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('');
});

test('keeps the form when the visitor answers the warning', async () => {
  await renderKiosk();
  fillContact();
  await advanceTimers(45_000);

  await pressButton('I’m still here');
  await advanceTimers(44_000);

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Maya');
});

test('shows no warning on an untouched form', async () => {
  await renderKiosk();

  await advanceTimers(50_000);

  expect(screen.queryByText('Still there?')).toBeNull();
});

test('closes a country picker that was left open on an empty form', async () => {
  await renderKiosk();
  fireEvent(screen.getByRole('button', { name: /^Country/ }), 'touchStart');
  await pressButton(/^Country/);
  expect(screen.getByLabelText('Search country or code')).toBeOnTheScreen();

  await advanceTimers(45_000);

  expect(screen.queryByLabelText('Search country or code')).toBeNull();
});

test('keeps the screen awake', async () => {
  useKeepAwake.mockClear();

  await renderKiosk();

  expect(useKeepAwake).toHaveBeenCalled();
});

test('reads no stored visitor when it starts', async () => {
  const kiosk = await renderKiosk({ records: { visitors: [buildVisitor(buildOpenHouse({ id: 'listing' }))] } });
  kiosk.server.isOffline = true;
  const getItem = jest.spyOn(kiosk.services.storage, 'getItem');

  await kiosk.restartApp();
  await signInVisitor();

  const readKeys = getItem.mock.calls.map(([key]) => key);
  expect(readKeys).toContainEqual(expect.stringContaining('/openHouses/'));
  expect(readKeys).not.toContainEqual(expect.stringContaining('/visitors/'));
});

test('keeps accepting visitors after the open house has ended', async () => {
  const kiosk = await renderKiosk({ openHouse: { manuallyEndedAt: getTimestamp(-0.1) } });

  await signInVisitor();

  expect(kiosk.listVisitorBodies()).toHaveLength(1);
});

test('keeps the form and its questions when the open house is deleted during a sign-in', async () => {
  const question = buildQuestion();
  const kiosk = await renderKiosk({ questions: [question] });
  fillContact();

  await kiosk.syncChanges({ tombstones: [{ collection: 'openHouses', id: kiosk.openHouse.id }] });
  fireEvent.press(screen.getByRole('radio', { name: 'Yes' }));
  await pressButton('Sign in');

  expect(kiosk.listVisitorBodies()).toMatchObject([{ firstName: 'Maya', answers: { [question.id]: true } }]);
});

test('keeps accepting visitors after the session has expired', async () => {
  const kiosk = await renderKiosk();
  kiosk.server.handle('', buildErrorResponse(401, 'unauthenticated'));
  await act(async () => kiosk.services.network.setConnected(true));
  expect(kiosk.services.secureStorage.items.has('doorbook.tokens')).toBe(false);

  await signInVisitor();

  expect(kiosk.listVisitorBodies()).toHaveLength(1);
});

describe('a practice run', () => {
  async function renderPracticeRun(mode = 'form') {
    let now = TEST_TIME;
    const kiosk = await renderKiosk({
      openHouse: TOMORROW,
      lock: { mode, isPractice: true },
      prepare: ({ services }) => (services.getDeviceTime = () => now),
    });
    return { ...kiosk, advanceToStart: () => (now = Date.parse(TOMORROW.startsAt)) };
  }

  test.each(['form', 'slideshow', 'qrCode'])('is marked in the mode %s', async (mode) => {
    await renderPracticeRun(mode);

    expect(screen.getByText('Practice – nothing is saved')).toBeOnTheScreen();
  });

  test('stores nothing, and says so', async () => {
    const kiosk = await renderPracticeRun();

    await signInVisitor();

    expect(screen.getByText(/Nothing was saved/)).toBeOnTheScreen();
    expect(kiosk.listMutations()).toEqual([]);
  });

  test('says that it is over at the start time', async () => {
    const kiosk = await renderPracticeRun();

    kiosk.advanceToStart();
    await advanceTimers(15_000);

    expect(screen.getByText('Practice is over')).toBeOnTheScreen();
    expect(screen.getByText(/every sign-in is now saved/)).toBeOnTheScreen();
  });

  test('stores a visitor from the start time, and says so', async () => {
    const kiosk = await renderPracticeRun();

    kiosk.advanceToStart();
    await signInVisitor();

    expect(kiosk.listVisitorBodies()).toHaveLength(1);
    expect(screen.getByText(/your sign-in is saved/)).toBeOnTheScreen();
  });

  test('does not resume when the open house is postponed after a stored visitor', async () => {
    const kiosk = await renderPracticeRun();
    kiosk.advanceToStart();
    await signInVisitor();
    await advanceTimers(3_000);

    const { syncVersion } = kiosk.openHouse;
    await kiosk.syncChanges({
      openHouses: [{ ...kiosk.openHouse, startsAt: getTimestamp(25), syncVersion: syncVersion + 1 }],
    });
    await signInVisitor();

    expect(kiosk.listVisitorBodies()).toHaveLength(2);
  });
});

test('returns to the QR code after a sign-in on the device', async () => {
  await renderKiosk({ lock: { mode: 'qrCode' } });
  await pressButton('Sign in on this device');
  await signInVisitor();

  await advanceTimers(3_000);

  expect(screen.getByText('doorbook.example/v/housetoken')).toBeOnTheScreen();
  expect(screen.queryByLabelText('First name')).toBeNull();
});

test('opens the form from the slideshow', async () => {
  await renderKiosk({ lock: { mode: 'slideshow' } });

  await pressButton('Show controls');
  await pressButton('Sign in');

  expect(screen.getByLabelText('First name')).toBeOnTheScreen();
});

test.each([
  [{ publicToken: undefined }, /only on this device so far/],
  [{ manuallyEndedAt: getTimestamp(-0.1) }, /This open house has ended/],
])('explains the missing QR code of an open house with %j', async (openHouse, expectedText) => {
  await renderKiosk({ openHouse, lock: { mode: 'qrCode' } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Sign-in QR code')).toBeNull();
});
