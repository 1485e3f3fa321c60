const { randomInt, randomUUID } = require('node:crypto');
const { setTimeout: delay } = require('node:timers/promises');

const { HOUR_MS } = require('../../dev/stack/agentClient');
const { waitUntil } = require('../../dev/stack/network');

const SIGN_IN_INTERVAL_MS = 200;
const FOLLOW_UP_INTERVAL_MS = 1_000;
const MAX_ITERATION_COUNT = 600;
const SIGN_INS_PER_WAIT = 5;

const generateVisitor = (source) => ({
  firstName: 'Maya',
  lastName: 'Okafor',
  email: `${source}.${randomUUID()}@example.com`,
});

/** Repeats `send` while the server is unreachable or answers 503, as a person would. Any other error rejects. */
function retryRequest(send) {
  return waitUntil('the server accepts the request', () =>
    send().catch((error) => {
      if (error.status !== 503 && !error.cause?.code) throw error;
    }),
  );
}

/** Posts the visitor form. The header names a documentation address, for a separate rate limit. */
async function submitForm(url, openHouse, fields) {
  const response = await fetch(`${url}/v/${openHouse.publicToken}`, {
    method: 'POST',
    headers: { 'X-Forwarded-For': `203.0.113.${randomInt(1, 255)}` },
    body: new URLSearchParams({ consent: 'on', ...fields }),
    redirect: 'manual',
  });
  await response.text();
  if (response.status === 303) return response;
  throw Object.assign(new Error(`The visitor form answered ${response.status}`), { status: response.status });
}

/** Keeps kiosk sign-ins, web form sign-ins and follow-ups flowing. Every visitor consents and has a unique address. */
function createTraffic({ instances, client, kiosk, openHouse }) {
  /** The addresses of the visitors who were acknowledged. */
  const emailsBySource = { kiosk: [], form: [], api: [] };
  let loops = [];
  let isRunning = false;

  async function signInAtKiosk() {
    const visitor = generateVisitor('kiosk');
    const body = {
      ...visitor,
      openHouseId: openHouse.id,
      answers: {},
      consent: true,
      createdAt: kiosk.clock.getTimestamp(),
    };
    try {
      await kiosk.write({ type: 'putVisitor', recordId: randomUUID(), body });
      emailsBySource.kiosk.push(visitor.email);
    } catch (error) {
      if (!error.message.includes('disk is full')) throw error;
      traffic.kioskRefusalCount += 1;
    }
  }

  /** Each attempt goes to a random instance, as it would behind a load balancer. */
  async function signInByForm() {
    const fields = { id: randomUUID(), ...generateVisitor('form') };
    await retryRequest(() => submitForm(instances[randomInt(instances.length)].url, openHouse, fields));
    emailsBySource.form.push(fields.email);
  }

  // The server clamps a future time to its present, so no stored visitor counts as late.
  const endOpenHouse = (id) =>
    retryRequest(() =>
      client.request('POST', `/open-houses/${id}/end`, { occurredAt: new Date(Date.now() + HOUR_MS) }),
    );

  /** Holds a whole open house, which makes `visitorCount` follow-ups due. */
  async function triggerFollowUps(visitorCount = 3) {
    const openHouseId = randomUUID();
    const { listingId, startsAt, endsAt, timeZone, sendDelayHours, templateId } = openHouse;
    const body = { listingId, startsAt, endsAt, timeZone, sendDelayHours, templateId };
    await retryRequest(() => client.request('PUT', `/open-houses/${openHouseId}`, body));
    for (let index = 0; index < visitorCount; index += 1) {
      const route = `/visitors/${randomUUID()}`;
      const visitor = { ...generateVisitor('api'), openHouseId, answers: {}, consent: true, createdAt: new Date() };
      await retryRequest(() => client.request('PUT', route, visitor));
      emailsBySource.api.push(visitor.email);
    }
    await endOpenHouse(openHouseId);
  }

  async function runLoop(step, intervalMs) {
    for (let iteration = 0; isRunning && iteration < MAX_ITERATION_COUNT; iteration += 1) {
      await step();
      await delay(intervalMs);
    }
  }

  const traffic = {
    kioskRefusalCount: 0,
    triggerFollowUps,
    endLiveOpenHouse: () => endOpenHouse(openHouse.id),
    listAcknowledgedEmails: () => Object.values(emailsBySource).flat().sort(),

    start() {
      isRunning = true;
      loops = [
        runLoop(signInAtKiosk, SIGN_IN_INTERVAL_MS),
        runLoop(signInByForm, SIGN_IN_INTERVAL_MS),
        runLoop(triggerFollowUps, FOLLOW_UP_INTERVAL_MS),
      ];
    },
    /** Resolves once every request in progress has been acknowledged. */
    async stop() {
      isRunning = false;
      await Promise.all(loops);
    },
    /** Resolves once each of `sources` has had several more visitors acknowledged. */
    async waitForSignIns(sources = Object.keys(emailsBySource)) {
      const expectedCounts = sources.map((source) => emailsBySource[source].length + SIGN_INS_PER_WAIT);
      await waitUntil(`${sources.join(', ')} sign-ins are acknowledged`, () =>
        sources.every((source, index) => emailsBySource[source].length >= expectedCounts[index]),
      );
    },
  };
  return traffic;
}

module.exports = { createTraffic, submitForm };
