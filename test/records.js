import { randomUUID } from 'node:crypto';

/** The time in every screen test: a Sunday at 1:30 PM in Chicago. */
export const TEST_TIME = Date.parse('2027-01-10T19:30:00Z');

export const getTimestamp = (hourOffset = 0) => new Date(TEST_TIME + hourOffset * 3_600_000).toISOString();

const buildRecord = (fields) => ({ id: randomUUID(), syncVersion: 1, createdAt: getTimestamp(), ...fields });

export const buildAgent = (overrides) =>
  buildRecord({
    name: 'Dana Whitfield',
    email: 'dana@larkspur.example',
    brokerage: 'Larkspur Realty',
    plan: 'free',
    loginMethods: ['password'],
    publicToken: 'danatoken2',
    deletedOpenHouseMonths: [],
    ...overrides,
  });

export const buildPremiumAgent = (overrides) =>
  buildAgent({ plan: 'premium', premiumExpiresAt: '2028-01-10T00:00:00Z', ...overrides });

export const buildListing = (overrides) =>
  buildRecord({
    address: '48 Ridgeline Terrace, Austin',
    status: 'active',
    pagePublished: false,
    pageSlug: '48-ridgeline-terrace-abc',
    photoIds: [],
    ...overrides,
  });

export const buildPhoto = (listing, overrides) =>
  buildRecord({
    listingId: listing.id,
    storagePath: `${randomUUID()}/large.jpg`,
    width: 1600,
    height: 1067,
    position: 0,
    isCover: true,
    ...overrides,
  });

export const buildQuestion = (overrides) => ({
  id: randomUUID(),
  type: 'yes_no',
  label: 'Are you working with an agent?',
  options: [],
  required: false,
  ...overrides,
});

export const buildQuestionSet = (questions, overrides) => buildRecord({ name: 'Buyers', questions, ...overrides });

export const buildEmailTemplate = (overrides) =>
  buildRecord({ name: 'Thank you', subject: 'Thanks for visiting {address}', body: 'Hi {first_name}', ...overrides });

/** Live at TEST_TIME, from 1 to 4 PM. */
export const buildOpenHouse = (listing, overrides) =>
  buildRecord({
    listingId: listing.id,
    startsAt: getTimestamp(-0.5),
    endsAt: getTimestamp(2.5),
    timeZone: 'America/Chicago',
    sendDelayHours: 0,
    publicToken: 'housetoken',
    reportQuestionIds: [],
    ...overrides,
  });

export const buildVisitor = (openHouse, overrides) =>
  buildRecord({
    openHouseId: openHouse.id,
    firstName: 'Maya',
    lastName: 'Okafor',
    email: 'maya@example.com',
    answers: {},
    consent: true,
    source: 'kiosk',
    isLocked: false,
    ...overrides,
  });

export const buildEmailMessage = (visitor, overrides) =>
  buildRecord({
    openHouseId: visitor.openHouseId,
    visitorId: visitor.id,
    recipient: visitor.email,
    status: 'sent',
    dueAt: getTimestamp(),
    sentAt: getTimestamp(),
    isHeld: false,
    openCount: 0,
    ...overrides,
  });

/** `records` maps a collection to its list. */
export const buildSyncPage = (agent, records) => ({
  cursor: 'cursor-1',
  epoch: 'epoch-1',
  hasMore: false,
  isReset: false,
  serverSettings: {
    publicUrl: 'https://doorbook.example',
    supportEmail: 'help@doorbook.example',
    identityProviders: ['google', 'apple'],
  },
  agent,
  listings: [],
  photos: [],
  questionSets: [],
  archivedQuestions: [],
  emailTemplates: [],
  openHouses: [],
  visitors: [],
  emailMessages: [],
  suppressions: [],
  tombstones: [],
  ...records,
});
