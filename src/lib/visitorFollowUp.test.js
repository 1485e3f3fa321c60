import { indexMessages, listMessageEvents } from './emailHistory';
import { buildSkipWrites, describeVisitorFollowUp } from './visitorFollowUp';
import { indexById } from '../../test/leadRecords';
import {
  buildEmailMessage,
  buildListing,
  buildOpenHouse,
  buildVisitor,
  getTimestamp,
  TEST_TIME,
} from '../../test/records';

const liveOpenHouse = buildOpenHouse(buildListing(), { templateId: 'template', sendDelayHours: 2 });
const endedOpenHouse = {
  ...liveOpenHouse,
  manuallyEndedAt: getTimestamp(),
  endedAt: getTimestamp(),
  isFollowUpEnabled: true,
};
const visitor = buildVisitor(endedOpenHouse);
const bounced = buildEmailMessage(visitor, { status: 'bounced', bouncedAt: getTimestamp() });
const queued = buildEmailMessage(visitor, { status: 'queued', sentAt: undefined });

function describeFollowUp({ messages = [], visitorFields, ...facts }) {
  return describeVisitorFollowUp({
    visitor: { ...visitor, ...visitorFields },
    openHouse: endedOpenHouse,
    messageIndex: indexMessages(indexById(messages)),
    isPremium: true,
    now: TEST_TIME,
    ...facts,
  });
}

test.each([
  ['addEmail', { visitorFields: { email: null } }],
  ['recordConsent', { visitorFields: { consent: false } }],
  ['resume', { visitorFields: { isFollowUpSkipped: true } }],
  ['viewOpenHouse', { openHouse: { ...endedOpenHouse, templateId: undefined } }],
  ['viewOpenHouse', { openHouse: { ...endedOpenHouse, isFollowUpCancelled: true } }],
  ['viewOpenHouse', { openHouse: { ...endedOpenHouse, isFollowUpEnabled: false } }],
  ['upgrade', { openHouse: liveOpenHouse, isPremium: false }],
  ['upgrade', { messages: [{ ...queued, isHeld: true }], isPremium: false }],
  ['correctEmail', { messages: [bounced] }],
  ['sendNow', { messages: [{ ...queued, isHeld: true }] }],
  ['sendAgain', { messages: [{ ...queued, status: 'failed' }] }],
  ['sendAgain', { messages: [bounced], visitorFields: { email: 'new@example.com', syncState: 'pending' } }],
  [
    'sendAgain',
    {
      messages: [bounced, { ...queued, recipient: 'new@example.com', isHeld: true }],
      visitorFields: { email: 'new@example.com' },
    },
  ],
])('offers %s in case %#', (expectedAction, facts) => {
  expect(describeFollowUp(facts).action).toBe(expectedAction);
});

test.each([
  ['goes out 2 hours after', { openHouse: liveOpenHouse }],
  ['unsubscribed', { suppression: { reason: 'unsubscribed' }, messages: [{ ...queued, isHeld: true }] }],
  ['have an agent', { openHouse: { ...endedOpenHouse, skipsRepresentedVisitors: true }, hasBuyerAgent: true }],
  ['was deleted', { openHouse: undefined }],
  ['as soon as this device syncs', { messages: [{ ...queued, isHeld: true }], isSendRequested: true }],
  ['more than once', { messages: [{ ...queued, visitorId: 'other' }], visitorFields: { consent: false } }],
])('says "%s" and offers no action', (expectedText, facts) => {
  const { notice, action } = describeFollowUp(facts);

  expect([notice, action]).toEqual([expect.stringContaining(expectedText), undefined]);
});

test('has nothing to stop or send once the message is sent', () => {
  const sent = buildEmailMessage(visitor);

  expect(describeFollowUp({ messages: [sent] })).toEqual({ messages: [sent] });
});

test('hides a queued message as soon as the follow-up is stopped on the device', () => {
  const visitorFields = { isFollowUpSkipped: true, syncState: 'pending' };

  expect(describeFollowUp({ messages: [queued], visitorFields }).messages).toEqual([]);
});

test('stops the follow-up for every sign-in of the address at that open house', () => {
  const duplicate = buildVisitor(endedOpenHouse);
  const otherVisits = [
    duplicate,
    buildVisitor({ id: 'other' }),
    buildVisitor(endedOpenHouse, { email: 'partner@example.com' }),
  ];

  expect(buildSkipWrites(visitor, otherVisits, true).map((write) => write.recordId)).toEqual([
    visitor.id,
    duplicate.id,
  ]);
});

test('lists the events of a message in the time zone of the open house', () => {
  const message = buildEmailMessage(visitor, {
    status: 'opened',
    openCount: 3,
    deliveredAt: getTimestamp(1),
    firstOpenedAt: getTimestamp(2),
    clickedAt: getTimestamp(3),
    unsubscribedAt: getTimestamp(4),
  });

  expect(
    listMessageEvents(message, 'America/Chicago', TEST_TIME).map(({ label, value }) => `${label}: ${value}`),
  ).toEqual([
    'Sent: Jan 10, 1:30 PM',
    'Delivered: Jan 10, 2:30 PM',
    'Opened 3 times: First on Jan 10, 3:30 PM',
    'Clicked the link: Jan 10, 4:30 PM',
    'Unsubscribed: Jan 10, 5:30 PM',
  ]);
});
