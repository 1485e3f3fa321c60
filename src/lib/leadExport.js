import Papa from 'papaparse';

import { formatAnswer, getQuestionLabel, listAnswers } from './answers';
import { findLatestMessage, getEmailBadge, getEmailStatus, indexMessages } from './emailHistory';
import { getLocation, memoizeByOpenHouse } from './leadRows';
import { getSourceLabel } from './leadSummary';
import { formatDate, getUtcOffset, MINUTE_MS, toWallClock } from './time';

const BYTE_ORDER_MARK = '\ufeff';
const LINE_BREAK = '\r\n';
const FORMULA_PREFIXES = new Set('=+-@\t\r');
const E164_PATTERN = /^\+[1-9]\d{1,14}$/;
const STANDARD_HEADER = ['first_name', 'last_name', 'email', 'phone', 'open_house', 'address', 'rating', 'created_at'];
const SPREADSHEET_HEADER = [...STANDARD_HEADER, 'consent', 'source', 'notes', 'email_status'];
const CONTACTS_HEADER = ['First Name', 'Last Name', 'E-mail 1 - Value', 'Phone 1 - Value', 'Notes', 'Labels'];

/** Keeps a spreadsheet from evaluating `text` as a formula. */
const escapeText = (text) => (text && FORMULA_PREFIXES.has(text[0]) ? `'${text}` : text);

/** "2027-01-10T13:30:00-06:00" */
function formatZonedTime(time, timeZone) {
  const offset = getUtcOffset(time, timeZone);
  const offsetMinutes = Math.abs(offset) / MINUTE_MS;
  const hours = String(Math.floor(offsetMinutes / 60)).padStart(2, '0');
  const minutes = String(offsetMinutes % 60).padStart(2, '0');
  return `${new Date(time + offset).toISOString().slice(0, 19)}${offset < 0 ? '-' : '+'}${hours}:${minutes}`;
}

function describeOpenHouse(openHouse, { listings, questionSets }) {
  return {
    ...getLocation(openHouse, listings),
    address: listings.get(openHouse?.listingId)?.address,
    startsAt: openHouse && formatZonedTime(Date.parse(openHouse.startsAt), openHouse.timeZone),
    questionSet: questionSets.get(openHouse?.questionSetId),
  };
}

function buildContactCells({ firstName, lastName, email, phoneE164 }) {
  const phone = E164_PATTERN.test(phoneE164) ? phoneE164 : escapeText(phoneE164);
  return [escapeText(firstName), escapeText(lastName), escapeText(email), phone];
}

function buildStandardCells({ visitor, openHouse, time }) {
  const cells = buildContactCells(visitor);
  cells.push(
    openHouse.startsAt,
    escapeText(openHouse.address),
    visitor.rating,
    formatZonedTime(time, openHouse.timeZone),
  );
  return cells;
}

/** Returns the questions of the leads' question sets in order, then every other question that has an answer. */
function listQuestionIds(leads) {
  const questionIds = new Set();
  for (const questionSet of new Set(leads.map((lead) => lead.openHouse.questionSet))) {
    questionSet?.questions.forEach((question) => questionIds.add(question.id));
  }
  for (const { visitor } of leads) {
    for (const questionId in visitor.answers) questionIds.add(questionId);
  }
  return [...questionIds];
}

/** Appends " (2)", " (3)" and so on to repeated names, because importers key columns by name. */
function deduplicateNames(names) {
  const uniqueNames = new Set();
  for (const name of names) {
    let uniqueName = name;
    for (let number = 2; uniqueNames.has(uniqueName); number++) uniqueName = `${name} (${number})`;
    uniqueNames.add(uniqueName);
  }
  return [...uniqueNames];
}

function formatConsent({ consent, consentSource }) {
  return consent && consentSource === 'in_person' ? 'Yes, in person' : formatAnswer(Boolean(consent));
}

function buildSpreadsheetTable(leads, { questions, emailMessages }) {
  const messageIndex = indexMessages(emailMessages);
  const questionIds = listQuestionIds(leads);
  const labels = questionIds.map((questionId) => escapeText(getQuestionLabel(questionId, questions)));

  const rows = leads.map((lead) => {
    const { visitor } = lead;
    const message = findLatestMessage(visitor, messageIndex);
    const emailStatus = message && getEmailBadge(getEmailStatus(message)).label;
    const cells = buildStandardCells(lead);
    cells.push(formatConsent(visitor), getSourceLabel(visitor.source), escapeText(visitor.notes), emailStatus);
    for (const questionId of questionIds) cells.push(escapeText(formatAnswer(visitor.answers?.[questionId])));
    return cells;
  });
  return [deduplicateNames([...SPREADSHEET_HEADER, ...labels]), ...rows];
}

function buildGoogleContactCells({ visitor, openHouse, time }, questions) {
  const noteLines = [
    `Visited ${openHouse.address ?? 'an open house'} on ${formatDate(time, openHouse.timeZone)}`,
    `Agreed to email: ${formatConsent(visitor)}`,
    visitor.rating && `Interest: ${visitor.rating} of 5`,
    ...listAnswers(visitor, questions, openHouse.questionSet).map(({ label, text }) => `${label} – ${text}`),
    visitor.notes,
  ];
  // Google Contacts separates labels with " ::: ".
  const labels = openHouse.address ? `Doorbook ::: ${openHouse.street}` : 'Doorbook';
  return [...buildContactCells(visitor), noteLines.filter(Boolean).join('\n'), labels];
}

const LAYOUTS = {
  standard: { fileStem: 'leads', buildTable: (leads) => [STANDARD_HEADER, ...leads.map(buildStandardCells)] },
  spreadsheet: { fileStem: 'leads-spreadsheet', prefix: BYTE_ORDER_MARK, buildTable: buildSpreadsheetTable },
  googleContacts: {
    fileStem: 'google-contacts',
    buildTable: (leads, { questions }) => [
      CONTACTS_HEADER,
      ...leads.map((lead) => buildGoogleContactCells(lead, questions)),
    ],
  },
};

/** Splits the Map `visitors` into those to export and the counts to report. No `openHouseIds` selects all. */
export function selectExportVisitors(visitors, openHouseIds) {
  const selectedIds = openHouseIds && new Set(openHouseIds);
  const selected = [...visitors.values()].filter((visitor) => !selectedIds || selectedIds.has(visitor.openHouseId));
  const unlocked = selected.filter((visitor) => !visitor.isLocked);
  return {
    visitors: unlocked,
    lockedCount: selected.length - unlocked.length,
    unsentCount: unlocked.filter((visitor) => visitor.syncVersion === undefined).length,
  };
}

/**
 * Returns the CSV text of the list `visitors`, oldest first.
 *
 * @param {'standard' | 'spreadsheet' | 'googleContacts'} layout
 * @param {object} records The Maps `openHouses`, `listings`, `questionSets`, `questions` and `emailMessages`.
 */
export function buildExportCsv(layout, visitors, records) {
  const { prefix = '', buildTable } = LAYOUTS[layout];
  const getOpenHouse = memoizeByOpenHouse(records.openHouses, (openHouse) => describeOpenHouse(openHouse, records));
  const leads = visitors
    .map((visitor) => ({ visitor, openHouse: getOpenHouse(visitor.openHouseId), time: Date.parse(visitor.createdAt) }))
    .sort((first, second) => first.time - second.time);
  return prefix + Papa.unparse(buildTable(leads, records), { newline: LINE_BREAK }) + LINE_BREAK;
}

/** "doorbook-leads-2027-01-10.csv" */
export function getExportFileName(layout, now, timeZone) {
  return `doorbook-${LAYOUTS[layout].fileStem}-${toWallClock(now, timeZone).toISOString().slice(0, 10)}.csv`;
}
