import {
  describeEmailsAtEnd,
  describeFollowUps,
  describePlannedFollowUps,
  summarizeFollowUps,
} from './followUpSummary';
import {
  buildEmailMessage,
  buildListing,
  buildOpenHouse,
  buildVisitor,
  getTimestamp,
  TEST_TIME,
} from '../../test/records';

const live = buildOpenHouse(buildListing());
const ended = { ...live, manuallyEndedAt: getTimestamp(), endedAt: getTimestamp(), isFollowUpEnabled: true };
const overdue = { ...ended, manuallyEndedAt: getTimestamp(-73), endedAt: getTimestamp(-73) };
const [maya, wei] = ['maya', 'wei'].map((name) => buildVisitor(live, { email: `${name}@example.com` }));

const summarize = (overrides) =>
  summarizeFollowUps({
    openHouse: live,
    visitors: [maya, wei],
    messages: [],
    suppressedAddresses: new Set(),
    questions: new Map([['agent', { semanticType: 'has_buyer_agent' }]]),
    hasTemplate: true,
    isPremium: true,
    now: TEST_TIME,
    ...overrides,
  });

test.each([
  ['an end without a delay', { ...ended, sendDelayHours: 0 }],
  ['a request to send', { ...ended, sendDelayHours: 24, followUpRequestedAt: getTimestamp() }],
])('is sending after %s that is newer than `now`', (_name, openHouse) => {
  expect(summarize({ openHouse, now: TEST_TIME - 10_000 }).state).toBe('sending');
});

test.each([
  ['a repeated address', { email: maya.email }, {}],
  ['no email', { email: undefined }, {}],
  ['no consent', { consent: false }, {}],
  ['a skipped visitor', { isFollowUpSkipped: true }, {}],
  ['a locked visitor', { isLocked: true }, {}],
  ['a suppressed address', {}, { suppressedAddresses: new Set([wei.email]) }],
  ['a represented visitor', { answers: { agent: true } }, { openHouse: { ...live, skipsRepresentedVisitors: true } }],
])('counts no follow-up for %s', (_name, visitorFields, overrides) => {
  expect(summarize({ visitors: [maya, { ...wei, ...visitorFields }], ...overrides }).unsentCount).toBe(1);
});

test('counts a represented visitor unless the open house skips them', () => {
  expect(summarize({ visitors: [{ ...wei, answers: { agent: true } }] }).unsentCount).toBe(1);
});

test.each([
  ['a live open house', {}, 'scheduled', false],
  ['the free plan', { isPremium: false }, 'freePlan', false],
  ['no template', { openHouse: ended, hasTemplate: false }, 'noTemplate', false],
  ['no visitors', { openHouse: ended, visitors: [] }, 'noRecipients', false],
  ['a delay after the end', { openHouse: { ...ended, sendDelayHours: 2 } }, 'scheduled', true],
  ['no delay after the end', { openHouse: ended }, 'sending', false],
  [
    'Premium that expired after the end',
    { openHouse: { ...ended, sendDelayHours: 2 }, isPremium: false },
    'scheduled',
    false,
  ],
  ['an upgrade after the end', { openHouse: { ...ended, isFollowUpEnabled: false } }, 'notRequested', true],
  [
    'an edit that makes it live again',
    { openHouse: { ...live, endedAt: getTimestamp(-1), isFollowUpEnabled: false } },
    'scheduled',
    false,
  ],
  ['a cancellation', { openHouse: { ...ended, isFollowUpCancelled: true } }, 'cancelled', true],
  ['over 72 hours overdue', { openHouse: overdue }, 'held', true],
  [
    'a held message',
    {
      openHouse: ended,
      messages: [buildEmailMessage(maya), buildEmailMessage(wei, { status: 'queued', isHeld: true })],
    },
    'held',
    true,
  ],
  [
    'a request that has not uploaded',
    {
      openHouse: { ...overdue, followUpRequestedAt: getTimestamp(), syncState: 'pending' },
      messages: [maya, wei].map((visitor) => buildEmailMessage(visitor, { status: 'queued', isHeld: true })),
    },
    'sending',
    false,
  ],
  ['everything sent', { openHouse: ended, messages: [buildEmailMessage(maya), buildEmailMessage(wei)] }, 'done', false],
  [
    'a failed message',
    { openHouse: ended, messages: [buildEmailMessage(maya), buildEmailMessage(wei, { status: 'failed' })] },
    'done',
    true,
  ],
])('derives the state for %s', (_name, overrides, state, canSendNow) => {
  expect(summarize(overrides)).toMatchObject({ state, canSendNow });
});

test('counts opened and bounced messages as sent', () => {
  const messages = [buildEmailMessage(maya, { status: 'opened' }), buildEmailMessage(wei, { status: 'bounced' })];

  expect(summarize({ openHouse: ended, messages })).toMatchObject({ sentCount: 2, openedCount: 1, bouncedCount: 1 });
});

test('describes the follow-ups of a live open house as due at its automatic end', () => {
  expect(describeFollowUps(summarize(), live.timeZone, TEST_TIME).title).toBe('2 follow-ups go out at 6:00 PM');
});

test.each([
  [{ openHouse: ended }, '2 follow-up emails will go out right away.'],
  [{ openHouse: { ...ended, sendDelayHours: 24 } }, '2 follow-up emails will go out tomorrow at 1:30 PM.'],
  [{ openHouse: ended, messages: [buildEmailMessage(maya)] }, '1 follow-up email will go out right away.'],
  [
    { openHouse: ended, hasTemplate: false },
    'No follow-up emails will be sent. This open house has no email template.',
  ],
])('describeEmailsAtEnd case %#', (overrides, expected) => {
  expect(describeEmailsAtEnd(summarize(overrides), live.timeZone, TEST_TIME)).toBe(expected);
});

test('describePlannedFollowUps warns that saving sends follow-ups that are due', () => {
  expect(describePlannedFollowUps(ended, TEST_TIME)).toBe('Any unsent follow-ups go out as soon as you save.');
});
