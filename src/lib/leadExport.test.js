import { parse } from 'csv-parse/sync';
import fc from 'fast-check';

import { buildExportCsv, getExportFileName, selectExportVisitors } from './leadExport';
import cellCases from '../../server/testdata/csv-cells.json';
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
const openHouse = buildOpenHouse(listing);

const buildCsv = (layout, visitors, records) =>
  buildExportCsv(layout, visitors, buildLeadRecords({ listings: [listing], openHouses: [openHouse], ...records }));
const parseExport = (...args) => parse(buildCsv(...args), { columns: true, bom: true });

function parseWithQuestions(layout, visitors, questions, records) {
  const questionSet = buildQuestionSet(questions);
  return parseExport(layout, visitors, {
    questionSets: [questionSet],
    openHouses: [{ ...openHouse, questionSetId: questionSet.id }],
    ...records,
  });
}

test('writes the standard layout without a byte order mark, with the offset of the open house', () => {
  const visitor = buildVisitor(openHouse, { phoneE164: '+15125550147', rating: 4 });

  expect(buildCsv('standard', [visitor])).toBe(
    'first_name,last_name,email,phone,open_house,address,rating,created_at\r\n' +
      'Maya,Okafor,maya@example.com,+15125550147,2027-01-10T13:00:00-06:00,"48 Ridgeline Terrace, Austin",4,2027-01-10T13:30:00-06:00\r\n',
  );
});

test.each([
  ['Asia/Kolkata', '2027-01-11T01:00:00+05:30'],
  ['America/St_Johns', '2027-01-10T16:00:00-03:30'],
  ['UTC', '2027-01-10T19:30:00+00:00'],
])('writes a time in %s as %s', (timeZone, expectedTime) => {
  const [row] = parseExport('standard', [buildVisitor(openHouse)], { openHouses: [{ ...openHouse, timeZone }] });

  expect(row.created_at).toBe(expectedTime);
});

test.each(cellCases)('reads $input in $column back as $expected', ({ column, input, expected }) => {
  const visitor = buildVisitor(openHouse, {
    firstName: input,
    lastName: input,
    email: input,
    phoneE164: input,
    notes: input,
  });

  const [row] = parseExport('spreadsheet', [visitor], { listings: [{ ...listing, address: input }] });

  expect(row[column]).toBe(expected);
});

test('starts the spreadsheet layout with a byte order mark', () => {
  expect(buildCsv('spreadsheet', [])).toMatch(/^\ufefffirst_name,/);
});

test('adds consent, source, email status and a column for each question to the spreadsheet layout', () => {
  const questions = [
    buildQuestion(),
    buildQuestion({ type: 'multi', label: 'Must-haves' }),
    buildQuestion({ label: 'Skipped' }),
  ];
  const answers = { [questions[0].id]: false, [questions[1].id]: ['Pool', 'Garage'] };
  const visitor = buildVisitor(openHouse, { answers, source: 'qr' });
  const emailMessages = [buildEmailMessage(visitor, { status: 'opened', openCount: 3 })];

  expect(parseWithQuestions('spreadsheet', [visitor], questions, { emailMessages })).toMatchObject([
    {
      consent: 'Yes',
      source: 'QR code',
      email_status: 'Opened',
      'Are you working with an agent?': 'No',
      'Must-haves': 'Pool, Garage',
      Skipped: '',
    },
  ]);
});

test('keeps the label and answer of a deleted option and of an archived question in their columns', () => {
  const active = buildQuestion({ type: 'single', label: 'When?', options: ['Soon'] });
  const archived = buildQuestion({ type: 'single', label: 'Budget?' });
  const visitors = [
    buildVisitor(openHouse, { answers: { [archived.id]: '$1M', [active.id]: 'Next year' } }),
    buildVisitor(openHouse, { answers: { [active.id]: 'Soon' }, createdAt: getTimestamp(1) }),
  ];

  expect(parseWithQuestions('spreadsheet', visitors, [active], { archivedQuestions: [archived] })).toMatchObject([
    { 'When?': 'Next year', 'Budget?': '$1M' },
    { 'When?': 'Soon', 'Budget?': '' },
  ]);
});

test('gives every question a distinct column name that is not a formula', () => {
  const questions = ['notes', 'Budget', 'Budget', '=1+1'].map((label) => buildQuestion({ label }));

  const [row] = parseWithQuestions('spreadsheet', [buildVisitor(openHouse)], questions);

  expect(Object.keys(row).slice(-4)).toEqual(['notes (2)', 'Budget', 'Budget (2)', "'=1+1"]);
});

test('puts the visit and the answers in the notes of the Google Contacts layout', () => {
  const question = buildQuestion();
  const visitor = buildVisitor(openHouse, { answers: { [question.id]: false }, rating: 5, notes: 'Cash buyer' });

  expect(parseWithQuestions('googleContacts', [visitor], [question])).toEqual([
    {
      'First Name': 'Maya',
      'Last Name': 'Okafor',
      'E-mail 1 - Value': 'maya@example.com',
      'Phone 1 - Value': '',
      Notes:
        'Visited 48 Ridgeline Terrace, Austin on Jan 10, 2027\nAgreed to email: Yes\nInterest: 5 of 5\nAre you working with an agent? – No\nCash buyer',
      Labels: 'Doorbook ::: 48 Ridgeline Terrace',
    },
  ]);
});

test.each(['standard', 'spreadsheet', 'googleContacts'])(
  'includes a visitor without an open house in the %s layout',
  (layout) => {
    const [row] = parseExport(layout, [buildVisitor(openHouse, { phoneE164: null })], { openHouses: [] });

    expect(Object.values(row).slice(0, 4)).toEqual(['Maya', 'Okafor', 'maya@example.com', '']);
  },
);

test('reads every layout back to the same values for arbitrary text', () => {
  const specialCharacter = fc.constantFrom(...'",\r\n\t =+-@\'\ufeff');
  const text = fc.string({ unit: fc.oneof(specialCharacter, fc.string({ unit: 'grapheme', maxLength: 1 })) });
  const fields = fc.record({ firstName: text, lastName: text, email: text, notes: text, answer: text });
  const question = buildQuestion({ type: 'text', label: 'Comments' });
  const getExpectedCell = (value) => value.replace(/^(?=[=+\-@\t\r])/, "'");

  fc.assert(
    fc.property(fc.array(fields, { maxLength: 5 }), (inputs) => {
      const visitors = inputs.map(({ answer, ...rest }, index) =>
        buildVisitor(openHouse, { ...rest, answers: { [question.id]: answer }, createdAt: getTimestamp(index) }),
      );
      const readCells = (layout, columns) =>
        parseWithQuestions(layout, visitors, [question]).map((row) => columns.map((column) => row[column]));
      const expectedContacts = inputs.map(({ firstName, lastName, email }) =>
        [firstName, lastName, email].map(getExpectedCell),
      );

      expect(readCells('standard', ['first_name', 'last_name', 'email'])).toEqual(expectedContacts);
      expect(readCells('googleContacts', ['First Name', 'Last Name', 'E-mail 1 - Value'])).toEqual(expectedContacts);
      expect(readCells('googleContacts', ['Notes'])).toEqual(
        inputs.map(({ notes }) => [expect.stringContaining(notes)]),
      );
      expect(readCells('spreadsheet', ['first_name', 'notes', 'Comments'])).toEqual(
        inputs.map(({ firstName, notes, answer }) => [firstName, notes, answer].map(getExpectedCell)),
      );
    }),
    { seed: 20270110, numRuns: 100 },
  );
});

test('selects the visitors of the chosen open houses, and counts the locked and unsent ones', () => {
  const unsent = buildVisitor(openHouse, { syncVersion: undefined });
  const visitors = indexById([
    unsent,
    buildVisitor(openHouse, { isLocked: true }),
    buildVisitor(buildOpenHouse(listing)),
  ]);

  expect(selectExportVisitors(visitors, [openHouse.id])).toEqual({
    visitors: [unsent],
    lockedCount: 1,
    unsentCount: 1,
  });
});

test('names the file after the local date', () => {
  expect(getExportFileName('standard', '2027-01-11T03:00:00Z', 'America/Chicago')).toBe(
    'doorbook-leads-2027-01-10.csv',
  );
});
