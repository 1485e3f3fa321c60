import { randomUUID } from 'node:crypto';

import { createDevice } from './device';
import { buildAgent, buildListing, buildOpenHouse, buildSyncPage, getTimestamp } from './records';
import { API_URL, createFakeServer } from './server.fake';

const openScenarios = [];

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  for (const { device, server } of openScenarios.splice(0)) {
    device.killApp();
    server.closeServer();
  }
  jest.useRealTimers();
});

/** Lets pending promises settle, and fires the timers that are due within `milliseconds`. */
export const advanceTime = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);

/** Answers a PUT, PATCH or POST with a record that has the path's id and the request's body. */
export const echoRecord = ({ path, body }) => ({ body: { id: path.split('/')[2], ...body, syncVersion: 100 } });

export const buildVisitorWrite = (openHouseId, overrides) => ({
  type: 'putVisitor',
  recordId: randomUUID(),
  body: {
    openHouseId,
    firstName: 'Maya',
    lastName: 'Okafor',
    answers: {},
    consent: false,
    createdAt: getTimestamp(),
    ...overrides,
  },
});

/** Starts a device, on fake timers, that has synced one listing, its open house and `buildRecords(openHouse)`. */
export async function startScenario(buildRecords = () => ({})) {
  const agent = buildAgent();
  const listing = buildListing();
  const openHouse = buildOpenHouse(listing);
  const records = { listings: [listing], openHouses: [openHouse], ...buildRecords(openHouse) };
  const server = createFakeServer();
  const setFeed = (fields) => server.handle('GET /sync', { body: buildSyncPage(agent, fields) });
  setFeed(records);

  const device = await createDevice({
    apiUrl: API_URL,
    session: { agent, accessToken: 'access-1', refreshToken: 'refresh-1' },
    fetch: server.fetch,
    async uploadFile(_photoId, url, { headers, fields }) {
      const response = await server.fetch(url, { method: 'POST', headers, body: JSON.stringify(fields) });
      return { status: response.status, text: await response.text() };
    },
  });
  openScenarios.push({ device, server });
  await device.launchApp();
  await advanceTime();
  setFeed({});

  const listRequests = (route) => server.requests.filter(({ method, path }) => `${method} ${path}`.startsWith(route));
  return { agent, listing, openHouse, records, server, device, setFeed, listRequests };
}
