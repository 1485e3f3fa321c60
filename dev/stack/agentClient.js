const { randomInt, randomUUID } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const HOUR_MS = 3_600_000;
const SAMPLE_PHOTO_DIRECTORY = path.join(__dirname, '..', 'sample-photos');

const getSamplePhotoPath = (name) => path.join(SAMPLE_PHOTO_DIRECTORY, `${name}.jpg`);

async function sendRequest(url, method, body, headers) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url, {
    method,
    headers: { ...headers, ...(isJson && { 'Content-Type': 'application/json' }) },
    body: isJson ? JSON.stringify(body) : body,
  });
  if (!response.ok) {
    throw Object.assign(new Error(`${method} ${url} answered ${response.status}: ${await response.text()}`), {
      status: response.status,
    });
  }
  return response.status === 204 ? null : response.json();
}

/** An API client for the seed and the tests. Each `create…` stores a record; `fields` replace its defaults. */
function createAgentClient(apiUrl, session) {
  const request = (method, route, body) =>
    sendRequest(apiUrl + route, method, body, { Authorization: `Bearer ${session.accessToken}` });
  const putRecord = (collectionPath, body) => request('PUT', `${collectionPath}/${randomUUID()}`, body);

  return {
    session,
    agent: session.agent,
    request,
    /** Resolves to the first page of the whole feed. */
    fetchRecords: () => request('GET', '/sync'),

    /** `photos` names files in dev/sample-photos, without the extension. */
    async createListing({ photos = ['modern-exterior'], ...fields } = {}) {
      const listing = await putRecord('/listings', { address: '48 Ridgeline Terrace, Austin', ...fields });
      for (const name of photos) {
        const form = new FormData();
        form.set('id', randomUUID());
        form.set('photo', new Blob([fs.readFileSync(getSamplePhotoPath(name))]), 'photo.jpg');
        await request('POST', `/listings/${listing.id}/photos`, form);
      }
      return listing;
    },
    createQuestionSet: (questions, name = 'Buyers') =>
      putRecord('/question-sets', {
        name,
        questions: questions.map((question) => ({ id: randomUUID(), options: [], required: false, ...question })),
      }),
    createEmailTemplate: (fields) =>
      putRecord('/email-templates', {
        name: 'Thank you',
        subject: 'Thanks for visiting {address}',
        body: 'Hi {first_name},\n\nThanks for coming by.',
        ...fields,
      }),
    /** Live by default: it started an hour ago and lasts three. */
    createOpenHouse: (listing, fields) =>
      putRecord('/open-houses', {
        listingId: listing.id,
        startsAt: new Date(Date.now() - HOUR_MS),
        endsAt: new Date(Date.now() + 2 * HOUR_MS),
        timeZone: 'America/Chicago',
        sendDelayHours: 0,
        ...fields,
      }),
    endOpenHouse: (openHouse) => request('POST', `/open-houses/${openHouse.id}/end`, { occurredAt: new Date() }),
    createVisitor: (openHouse, fields) =>
      putRecord('/visitors', {
        openHouseId: openHouse.id,
        firstName: 'Maya',
        lastName: 'Okafor',
        email: `maya.${randomUUID().slice(0, 8)}@example.com`,
        answers: {},
        consent: true,
        createdAt: new Date(),
        ...fields,
      }),
  };
}

/** `route` is /auth/signup or /auth/login. The header names a documentation address, for a separate rate limit. */
async function authenticate(apiUrl, route, body) {
  const headers = { 'X-Forwarded-For': `198.51.100.${randomInt(1, 255)}` };
  return createAgentClient(apiUrl, await sendRequest(apiUrl + route, 'POST', body, headers));
}

module.exports = { authenticate, getSamplePhotoPath, HOUR_MS };
