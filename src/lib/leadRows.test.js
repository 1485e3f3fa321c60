import { buildLeadRows, createLeadContext, formatVisitCount, insertDayHeadings, listOtherVisits } from './leadRows';
import { filterLeadRows } from './leadSearch';
import { getLeadBadge, listContactLinks } from './leadSummary';
import { buildLeadRecords, indexById } from '../../test/leadRecords';
import {
  buildEmailMessage,
  buildListing,
  buildOpenHouse,
  buildQuestion,
  buildQuestionSet,
  buildVisitor,
  getTimestamp,
} from '../../test/records';

const listing = buildListing();
const agentQuestion = buildQuestion({ semanticType: 'has_buyer_agent' });
const openHouses = [buildOpenHouse(listing), buildOpenHouse(listing), buildOpenHouse(listing)];
const [openHouse] = openHouses;

const buildRecords = (lists) =>
  buildLeadRecords({ listings: [listing], openHouses, questionSets: [buildQuestionSet([agentQuestion])], ...lists });

function buildRows(visitors, lists) {
  const records = buildRecords(lists);
  return buildLeadRows(visitors, records.emailMessages, createLeadContext(records));
}

describe('buildLeadRows', () => {
  test('orders rows by instant, whatever the notation of the timestamp', () => {
    const timestamps = ['2027-01-10T19:30:00.5Z', '2027-01-10T14:00:00-06:00', '2027-01-10T19:30:00Z'];
    const visitors = timestamps.map((createdAt) => buildVisitor(openHouse, { createdAt }));

    expect(buildRows(visitors).map((row) => row.id)).toEqual([visitors[1].id, visitors[0].id, visitors[2].id]);
  });

  test('reuses the rows of unchanged visitors when a new one arrives', () => {
    const context = createLeadContext(buildRecords());
    const visitor = buildVisitor(openHouse);
    const [row] = buildLeadRows([visitor], new Map(), context);

    const rows = buildLeadRows([visitor, buildVisitor(openHouse, { createdAt: getTimestamp(1) })], new Map(), context);

    expect(rows[1]).toBe(row);
  });

  test('rebuilds only the row whose email message has changed', () => {
    const context = createLeadContext(buildRecords());
    const other = buildVisitor(openHouse, { email: 'other@example.com' });
    const recipient = buildVisitor(openHouse, { email: 'recipient@example.com', createdAt: getTimestamp(1) });
    const message = { id: 'message', openHouseId: openHouse.id, visitorId: recipient.id, recipient: recipient.email };
    const buildRowsAt = (status) => buildLeadRows([other, recipient], indexById([{ ...message, status }]), context);
    const [, otherRow] = buildRowsAt('sent');

    const rows = buildRowsAt('opened');

    expect(rows[0].emailStatus).toBe('opened');
    expect(rows[1]).toBe(otherRow);
  });

  test('counts the open houses that an email or phone has visited so far', () => {
    const visitors = [
      buildVisitor(openHouses[0]),
      buildVisitor(openHouses[0]),
      buildVisitor(openHouses[1], { phoneE164: '+15125550147' }),
      buildVisitor(openHouses[2], { email: undefined, phoneE164: '+15125550147' }),
      buildVisitor(openHouses[2], { email: undefined, phoneE164: '+15125550199' }),
    ].map((visitor, index) => ({ ...visitor, createdAt: getTimestamp(index) }));

    expect(
      buildRows(visitors)
        .map((row) => row.visitCount)
        .reverse(),
    ).toEqual([1, 1, 2, 2, 1]);
  });

  test('gives a duplicate sign-in the status of the message to its address', () => {
    const [first, duplicate] = [buildVisitor(openHouse), buildVisitor(openHouse)];
    const emailMessages = [buildEmailMessage(first, { status: 'opened', openCount: 3 })];

    expect(getLeadBadge(buildRows([duplicate], { emailMessages })[0], 'all').label).toBe('Opened 3×');
  });

  test('starts a day at midnight in the time zone of the open house', () => {
    const visitors = [0, 10, 11].map((hourOffset) => buildVisitor(openHouse, { createdAt: getTimestamp(hourOffset) }));

    const items = insertDayHeadings(buildRows(visitors));

    expect(items.map((item) => Boolean(item.isHeading))).toEqual([true, false, true, false, false]);
  });
});

describe('filterLeadRows', () => {
  const rows = buildRows(
    [
      {
        firstName: 'Tomás',
        lastName: 'Rivera',
        email: 'tr1990@example.com',
        phoneE164: '+15125550147',
        rating: 5,
        answers: { [agentQuestion.id]: true },
      },
      {
        firstName: 'Søren',
        lastName: 'O’Brien',
        email: 'sob@example.org',
        phoneE164: '+49301234567',
        rating: 3,
        answers: { [agentQuestion.id]: false },
      },
      { firstName: 'Wei', lastName: '李', email: undefined, openHouseId: openHouses[1].id },
    ].map((fields, index) => buildVisitor(openHouse, { ...fields, createdAt: getTimestamp(-index) })),
  );
  const listFirstNames = (filters) => filterLeadRows(rows, filters).map((row) => row.name.split(' ')[0]);

  test.each([
    ['  TOMAS ', ['Tomás']],
    ['rivera, tomás', ['Tomás']],
    ["soren o'brien", ['Søren']],
    ['李', ['Wei']],
    ['@example.org', ['Søren']],
    ['1990', ['Tomás']],
    ['(512) 555-01', ['Tomás']],
    ['\u202a+1 512.555.0147\u202c', ['Tomás']],
    ['030 1234567', ['Søren']],
    ['0049 30', ['Søren']],
    ['tomas 555-0147', ['Tomás']],
    ['0567', []],
    ['.*', []],
    ['', ['Tomás', 'Søren', 'Wei']],
  ])('finds %j in %j', (query, expectedNames) => {
    expect(listFirstNames({ query })).toEqual(expectedNames);
  });

  test.each([
    [{ minRating: 3 }, ['Tomás', 'Søren']],
    [{ minRating: 0 }, ['Wei']],
    [{ isUnrepresented: true }, ['Søren']],
    [{ openHouseId: openHouses[1].id }, ['Wei']],
    [{ minRating: 4, isUnrepresented: true }, []],
  ])('applies filter %#', (filters, expectedNames) => {
    expect(listFirstNames(filters)).toEqual(expectedNames);
  });
});

test('does not match other visits by a missing email', () => {
  const visitor = buildVisitor(openHouse, { email: undefined, phoneE164: '+15125550147' });
  const samePhone = buildVisitor(openHouses[1], { phoneE164: '+15125550147' });
  const stranger = buildVisitor(openHouses[1], { email: undefined });

  expect(listOtherVisits(visitor, indexById([visitor, samePhone, stranger]))).toEqual([samePhone]);
});

test('formats visit counts as ordinals', () => {
  expect([1, 2, 3, 11, 21].map(formatVisitCount)).toEqual([
    undefined,
    '2nd visit',
    '3rd visit',
    '11th visit',
    '21st visit',
  ]);
});

test('keeps an address from adding header fields to the mail link', () => {
  expect(listContactLinks({ email: 'a?bcc=b@example.com' })).toMatchObject([{ url: 'mailto:a%3Fbcc%3Db@example.com' }]);
});
