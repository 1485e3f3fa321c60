import { act, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { BackHandler, Platform } from 'react-native';

import {
  advanceTimers,
  enterPin,
  fillContact,
  fillField,
  KIOSK_PIN,
  pressButton,
  renderKiosk,
} from '../../../test/kiosk';
import {
  buildListing,
  buildOpenHouse,
  buildQuestion,
  buildQuestionSet,
  getTimestamp,
  TEST_TIME,
} from '../../../test/records';
import { getCurrentRoute } from '../../../test/renderApp';
import { buildErrorResponse } from '../../../test/server.fake';
import { hashPin, verifyPin } from '../../lib/kioskPin';
import { savePinHash } from '../../redux/pinCache';
import { DEVICE_STATE_KEY, getReplicaPrefix, removeKeys } from '../../sync/storageKeys';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const NEW_PIN = '1357';

beforeEach(() => jest.useFakeTimers());

const getStoredLock = ({ services }) => JSON.parse(services.storage.items.get(DEVICE_STATE_KEY)).kiosk.lock;

async function submitExitPin(pin) {
  await pressButton('Exit kiosk');
  await enterPin(pin);
}

async function submitWrongPins(count) {
  await pressButton('Exit kiosk');
  await enterPin('0000'.repeat(count));
}

async function chooseNewPin() {
  await pressButton('Exit kiosk');
  await pressButton('Forgot PIN?');
  await enterPin(NEW_PIN + NEW_PIN);
}

async function submitCredential(label, text) {
  fillField(label, text);
  await pressButton('Save new PIN');
}

async function signInVisitor() {
  fillContact();
  await pressButton('Sign in');
  await advanceTimers(3_000);
}

async function restartWithoutReplica(kiosk) {
  kiosk.server.isOffline = true;
  await removeKeys(kiosk.services.storage, getReplicaPrefix(kiosk.agent.id));
  await kiosk.restartApp();
}

describe('the PIN', () => {
  test('unlocks without a network', async () => {
    const kiosk = await renderKiosk();
    await act(async () => kiosk.services.network.setConnected(false));

    await submitExitPin(KIOSK_PIN);

    expect(getStoredLock(kiosk)).toBeNull();
  });

  test('keeps the lock when it is wrong', async () => {
    const kiosk = await renderKiosk();

    await submitExitPin('0000');

    expect(screen.getByText('That PIN isn’t right.')).toBeOnTheScreen();
    expect(getStoredLock(kiosk)).not.toBeNull();
  });

  test('is refused during the delay after five wrong ones, also after a restart', async () => {
    const kiosk = await renderKiosk();
    await submitWrongPins(5);

    await kiosk.restartApp();
    await submitExitPin(KIOSK_PIN);

    expect(screen.getByText('Try again in 0:30.')).toBeOnTheScreen();
    expect(getStoredLock(kiosk)).not.toBeNull();
  });

  test('is accepted once the delay has passed', async () => {
    let now = TEST_TIME;
    const kiosk = await renderKiosk({ prepare: ({ services }) => (services.getDeviceTime = () => now) });
    await submitWrongPins(5);

    now += 30_000;
    await advanceTimers(1_000);
    await enterPin();

    expect(getStoredLock(kiosk)).toBeNull();
  });

  test('is checked against the cache when the replica is lost', async () => {
    const kiosk = await renderKiosk();
    await restartWithoutReplica(kiosk);

    await submitExitPin(KIOSK_PIN);

    expect(getStoredLock(kiosk)).toBeNull();
  });

  test('is not checked against the cache of another agent', async () => {
    const kiosk = await renderKiosk();
    await savePinHash(kiosk.services.secureStorage, 'another-agent', await hashPin(NEW_PIN));
    await restartWithoutReplica(kiosk);

    await submitExitPin(NEW_PIN);

    expect(screen.getByText('That PIN isn’t right.')).toBeOnTheScreen();
  });
});

describe('the exit', () => {
  test('says how many visitors are only on this device', async () => {
    const kiosk = await renderKiosk();
    await signInVisitor();
    await signInVisitor();

    await submitExitPin(KIOSK_PIN);
    expect(screen.getByText('2 visitors are only on this device')).toBeOnTheScreen();
    await pressButton('Leave kiosk');

    expect(getStoredLock(kiosk)).toBeNull();
  });

  test('returns to the form when it is left idle after the PIN', async () => {
    await renderKiosk();
    await signInVisitor();
    await submitExitPin(KIOSK_PIN);

    await advanceTimers(30_000);

    expect(getCurrentRoute().name).toBe('KioskForm');
  });

  test('works after a restart on a deleted open house', async () => {
    const kiosk = await renderKiosk({ lock: { mode: 'qrCode' } });
    await kiosk.syncChanges({ tombstones: [{ collection: 'openHouses', id: kiosk.openHouse.id }] });
    await kiosk.restartApp();
    expect(screen.getByText('This open house has ended')).toBeOnTheScreen();

    await submitExitPin(KIOSK_PIN);

    expect(getStoredLock(kiosk)).toBeNull();
  });

  test('switches from an ended open house to the live one', async () => {
    const listing = buildListing({ address: '215 Alder Street, Austin' });
    const liveOpenHouse = buildOpenHouse(listing);
    const kiosk = await renderKiosk({
      openHouse: { manuallyEndedAt: getTimestamp(-0.1) },
      records: { listings: [listing], openHouses: [liveOpenHouse] },
    });

    await pressButton('Switch open house');
    await enterPin();
    await pressButton(/Switch to 215 Alder Street/);
    await signInVisitor();

    expect(kiosk.listVisitorBodies()).toMatchObject([{ openHouseId: liveOpenHouse.id }]);
  });

  test('is not reached by the back button, which only Android has', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderKiosk();

    const isHandled = addEventListener.mock.calls.some(([, handleBack]) => handleBack());

    expect(isHandled).toBe(Platform.OS === 'android');
    expect(getCurrentRoute().name).toBe('KioskForm');
  });
});

describe('a render error', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

  /** A choice question without options makes the form throw on every render. */
  function syncInvalidQuestion({ openHouse, syncChanges }) {
    const questionSet = buildQuestionSet([buildQuestion({ type: 'single', options: null })]);
    return syncChanges({ questionSets: [{ ...questionSet, id: openHouse.questionSetId, syncVersion: 1_000 }] });
  }

  test('in the navigator shows the recovery screen, whose retry returns to the locked kiosk', async () => {
    const kiosk = await renderKiosk();
    useKeepAwake.mockImplementation(() => {
      throw new Error('useKeepAwake failed');
    });
    await kiosk.syncChanges({ agent: { ...kiosk.agent, name: 'Dana Reyes', syncVersion: 1_000 } });
    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
    useKeepAwake.mockReset();

    await pressButton('Try again');

    expect(await screen.findByLabelText('First name')).toBeOnTheScreen();
    expect(getStoredLock(kiosk)).not.toBeNull();
  });

  test('that repeats in the form keeps the lock', async () => {
    const kiosk = await renderKiosk();
    await syncInvalidQuestion(kiosk);

    await pressButton('Try again');

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(getStoredLock(kiosk)).not.toBeNull();
  });

  test('that repeats in the form still leads to the PIN', async () => {
    const kiosk = await renderKiosk();
    await syncInvalidQuestion(kiosk);
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await submitExitPin(KIOSK_PIN);

    expect(getStoredLock(kiosk)).toBeNull();
  });
});

describe('the PIN reset', () => {
  const findResetBody = ({ server }) => server.requests.find(({ path }) => path === '/account/pin-reset').body;

  test('sends the password with the new hash, and unlocks', async () => {
    const kiosk = await renderKiosk();
    kiosk.server.handle('POST /account/pin-reset', { body: kiosk.agent });
    await chooseNewPin();

    await submitCredential('Password', 'Tr4ck-Leads!');

    const { password, kioskPinHash } = findResetBody(kiosk);
    expect([password, await verifyPin(NEW_PIN, kioskPinHash)]).toEqual(['Tr4ck-Leads!', true]);
    expect(getStoredLock(kiosk)).toBeNull();
  });

  test('keeps the lock and the old PIN when the password is wrong', async () => {
    const kiosk = await renderKiosk();
    kiosk.server.handle('POST /account/pin-reset', buildErrorResponse(403, 'wrong_password'));
    await chooseNewPin();

    await submitCredential('Password', 'wrong');

    expect(screen.getByText('That password isn’t right.')).toBeOnTheScreen();
    expect(getStoredLock(kiosk)).not.toBeNull();
    expect(kiosk.listMutations()).toEqual([]);
  });

  test('uses an emailed code, and no provider prompt, for an account without a password', async () => {
    const kiosk = await renderKiosk({ agent: { loginMethods: ['google'] } });
    kiosk.server.handle('POST /account/pin-reset', { body: kiosk.agent });
    kiosk.server.handle('POST /account/pin-reset-code', { status: 204, body: '' });
    await chooseNewPin();
    expect(screen.queryByText(/Google|Password/)).toBeNull();

    await pressButton('Email me a code');
    await submitCredential('Code', '123456');

    expect(findResetBody(kiosk).code).toBe('123456');
    expect(getStoredLock(kiosk)).toBeNull();
  });

  test.each([
    ['unlocks', (agent) => agent, null],
    ['refuses another agent', (agent) => ({ ...agent, id: 'another-agent' }), expect.any(Object)],
  ])('logs in with the password when the session has expired, and %s', async (_, getLoginAgent, expectedLock) => {
    const kiosk = await renderKiosk();
    const session = { agent: getLoginAgent(kiosk.agent), accessToken: 'new', refreshToken: 'new' };
    kiosk.server.handle('POST /a', buildErrorResponse(401, 'unauthenticated'));
    kiosk.server.handle('POST /auth/login', { body: session });
    await chooseNewPin();

    await submitCredential('Password', 'Tr4ck-Leads!');

    const { session: storedSession } = JSON.parse(kiosk.services.storage.items.get(DEVICE_STATE_KEY));
    expect(storedSession).toEqual({ agentId: kiosk.agent.id, isExpired: expectedLock !== null });
    expect(getStoredLock(kiosk)).toEqual(expectedLock);
  });
});
