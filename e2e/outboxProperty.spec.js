const fc = require('fast-check');
const { createHmac, randomUUID } = require('node:crypto');

const demoLogin = require('../dev/demoLogin');
const { authenticate } = require('../dev/stack/agentClient');
const { startTestStack } = require('../dev/stack/testStack');
const { createDevice } = require('../test/device');
const { expect, generateEmail, test } = require('./support/fixtures');

const SEED = 20270110;
const RUN_COUNT = 20;

const stepArbitrary = fc.oneof(
  { weight: 10, arbitrary: fc.constant('signIn') },
  { weight: 10, arbitrary: fc.constantFrom('restartApp', 'expireToken', 'sync') },
  { weight: 1, arbitrary: fc.constant('restartServer') },
);
const faultArbitrary = fc.constantFrom('none', 'none', 'dropRequest', 'loseResponse', 'wifiLoginPage');

/** Returns a fetch in which each request suffers the next of `faults`, until none is left. */
function createFaultyFetch(faults) {
  return async (url, init) => {
    const fault = faults.shift();
    if (fault === 'dropRequest') throw new TypeError('The request was dropped');
    if (fault === 'wifiLoginPage') return new Response('<html>Guest Wi-Fi</html>');
    const response = await fetch(url, init);
    if (fault !== 'loseResponse') return response;
    await response.body?.cancel();
    throw new TypeError('The response was lost');
  };
}

/** Returns `token`, correctly signed, with an expiry in the past. */
function expireToken(token, secret) {
  const [header, payload] = token.split('.');
  const claims = { ...JSON.parse(Buffer.from(payload, 'base64url')), exp: 1 };
  const content = `${header}.${Buffer.from(JSON.stringify(claims)).toString('base64url')}`;
  return `${content}.${createHmac('sha256', secret).update(content).digest('base64url')}`;
}

function defineSteps({ stack, device, client, openHouse, thankedNames }) {
  return {
    async signIn() {
      const firstName = `Visitor ${thankedNames.length}`;
      const body = {
        openHouseId: openHouse.id,
        firstName,
        lastName: 'Okafor',
        answers: {},
        consent: false,
        createdAt: device.clock.getTimestamp(),
      };
      await device.write({ type: 'putVisitor', recordId: randomUUID(), body });
      thankedNames.push(firstName);
    },
    expireToken() {
      const tokens = device.tokenStore.getTokens();
      const accessToken = expireToken(tokens.accessToken, stack.environment.JWT_SECRET);
      return device.tokenStore.saveTokens({ ...tokens, accessToken, agent: client.agent });
    },
    restartApp: () => device.launchApp(),
    restartServer: () => stack.restartServer(),
    sync: () => device.engine.syncNow(),
  };
}

async function checkScenario(stack, stepNames, faults) {
  const client = await authenticate(stack.apiUrl, '/auth/signup', { ...demoLogin, email: generateEmail() });
  const openHouse = await client.createOpenHouse(await client.createListing({ photos: [] }));
  const remainingFaults = [...faults];
  const device = await createDevice({
    apiUrl: stack.apiUrl,
    session: client.session,
    fetch: createFaultyFetch(remainingFaults),
  });
  const thankedNames = [];
  const steps = defineSteps({ stack, device, client, openHouse, thankedNames });

  try {
    await device.launchApp();
    for (const stepName of stepNames) await steps[stepName]();
    remainingFaults.length = 0;
    await expect.poll(async () => (await device.engine.syncNow()) && device.listMutations()).toEqual([]);
  } finally {
    device.killApp();
  }

  const { visitors } = await client.fetchRecords();
  expect(visitors.map((visitor) => visitor.firstName)).toEqual(thankedNames);
  expect(device.sessionErrorCodes).toEqual([]);
}

test('stores every thanked visitor exactly once and in order, whatever fails', async () => {
  test.slow();
  const stack = await startTestStack();
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }),
    fc.array(faultArbitrary, { minLength: 20, maxLength: 80 }),
    (stepNames, faults) => checkScenario(stack, stepNames, faults),
  );

  try {
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
  } finally {
    await stack.stopStack();
  }
});
