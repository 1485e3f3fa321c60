import {
  buildEditDraft,
  buildNewDraft,
  getScheduleWarning,
  parseSendDelay,
  SUGGESTED_ID,
  validateDraft,
} from './openHouseDraft';
import { buildListing, buildOpenHouse, buildQuestionSet, getTimestamp, TEST_TIME } from '../../test/records';

const listing = buildListing();
const indexRecords = (records = []) => new Map(records.map((record) => [record.id, record]));
const buildCollections = ({ listings = [listing], openHouses, questionSets } = {}) => ({
  listings: indexRecords(listings),
  openHouses: indexRecords(openHouses),
  questionSets: indexRecords(questionSets),
  emailTemplates: indexRecords(),
});
const buildDraft = (records) => buildNewDraft({ ...buildCollections(records), timeZone: 'UTC', now: TEST_TIME });
const validateEdit = (changes) =>
  validateDraft({ ...buildEditDraft(buildOpenHouse(listing)), ...changes }, buildCollections());

test('a new draft has the suggested questions when no question set exists', () => {
  expect(buildDraft().questionSetId).toBe(SUGGESTED_ID);
});

test('a new draft has the choices of the open house that was created last', () => {
  const questionSet = buildQuestionSet([]);
  const openHouses = [
    buildOpenHouse(listing, { createdAt: getTimestamp(-9), startsAt: getTimestamp(90) }),
    buildOpenHouse(listing, { questionSetId: questionSet.id, templateId: 'template', sendDelayHours: 24 }),
  ];

  expect(buildDraft({ openHouses, questionSets: [questionSet] })).toMatchObject({
    questionSetId: questionSet.id,
    templateId: 'template',
    delayText: '24',
  });
});

test('a new draft has the only active listing', () => {
  expect(buildDraft({ listings: [buildListing({ status: 'sold' }), listing] }).listingId).toBe(listing.id);
});

test('a new draft has no listing when several are active', () => {
  expect(buildDraft({ listings: [buildListing(), listing] }).listingId).toBeUndefined();
});

test.each([
  ['0', 0],
  [' 072 ', 72],
  ['73', undefined],
  ['', undefined],
  ['1.5', undefined],
  ['-1', undefined],
])('parseSendDelay(%j) is %s', (text, expected) => {
  expect(parseSendDelay(text)).toBe(expected);
});

test('validateDraft leaves out references to deleted records', () => {
  expect(validateEdit({ questionSetId: 'deleted', templateId: 'deleted' }).body).toMatchObject({
    questionSetId: undefined,
    templateId: undefined,
  });
});

test('validateDraft names the limit of a notice that is too long', () => {
  expect(validateEdit({ notice: 'a'.repeat(2_001) }).errors.notice).toBe('Use at most 2,000 characters.');
});

describe('the schedule warning', () => {
  const live = buildOpenHouse(listing);
  const started = { ...live, startedAt: getTimestamp(-0.1) };
  const past = { startsAt: getTimestamp(-27), endsAt: getTimestamp(-24) };
  const nextWeek = { startsAt: getTimestamp(168), endsAt: getTimestamp(171) };
  const getWarning = (stored, changes) => getScheduleWarning({ ...stored, ...changes }, stored, TEST_TIME);

  test.each([
    ['saved as ended', undefined, past],
    ['stays ended', { ...started, manuallyEndedAt: getTimestamp() }, nextWeek],
    ['live from now on', started, nextWeek],
  ])('says "%s"', (expectedText, stored, changes) => {
    expect(getWarning(stored, changes)).toContain(expectedText);
  });

  test.each([
    ['a postponed open house whose kiosk never started', live, nextWeek],
    ['a later end time', started, { endsAt: getTimestamp(5) }],
    ['an edit of a past open house', { ...live, ...past }, {}],
  ])('is undefined for %s', (_name, stored, changes) => {
    expect(getWarning(stored, changes)).toBeUndefined();
  });
});
