import { getFirstChoice, getHasBuyerAgent } from './answers';
import { findLatestMessage, getEmailStatus, indexMessages } from './emailHistory';
import { buildSearchText } from './leadSearch';
import { getStreet } from './listing';
import { groupBy } from './objects';
import { getFullName } from './text';
import { getDayNumber, getDeviceTimeZone } from './time';

const NO_VISITS = [];
const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };

const entriesByVisitor = new WeakMap();

function getEntry(visitor) {
  let entry = entriesByVisitor.get(visitor);
  if (!entry) {
    entry = { visitor, time: Date.parse(visitor.createdAt), searchText: buildSearchText(visitor) };
    entriesByVisitor.set(visitor, entry);
  }
  return entry;
}

/** Returns the street and time zone under which the visitors of `openHouse`, which may be missing, are shown. */
export function getLocation(openHouse, listings) {
  return openHouse
    ? { street: getStreet(listings.get(openHouse.listingId)), timeZone: openHouse.timeZone }
    : { street: 'Deleted open house', timeZone: getDeviceTimeZone() };
}

/** Returns a function from an open house id to `describe(openHouse)`, which runs once for each id. */
export function memoizeByOpenHouse(openHouses, describe) {
  const descriptions = new Map();
  return (openHouseId) => {
    if (!descriptions.has(openHouseId)) descriptions.set(openHouseId, describe(openHouses.get(openHouseId)));
    return descriptions.get(openHouseId);
  };
}

/** Returns the `context` of buildLeadRows. Each argument is a Map by id; `questions` is from indexQuestions. */
export function createLeadContext({ openHouses, listings, questionSets, questions }) {
  return {
    questions,
    rowsByEntry: new WeakMap(),
    describeOpenHouse: memoizeByOpenHouse(openHouses, (openHouse) => ({
      ...getLocation(openHouse, listings),
      activeQuestions: questionSets.get(openHouse?.questionSetId)?.questions ?? [],
    })),
  };
}

function buildRow({ visitor, time, searchText }, visitCount, message, context) {
  const { street, timeZone, activeQuestions } = context.describeOpenHouse(visitor.openHouseId);
  return {
    id: visitor.id,
    openHouseId: visitor.openHouseId,
    name: getFullName(visitor),
    email: visitor.email ?? '',
    phoneE164: visitor.phoneE164 ?? '',
    searchText,
    time,
    timeZone,
    dayNumber: getDayNumber(time, timeZone),
    street,
    visitCount,
    rating: visitor.rating ?? 0,
    hasBuyerAgent: getHasBuyerAgent(visitor, context.questions),
    firstChoice: getFirstChoice(visitor, activeQuestions),
    source: visitor.source,
    isLocked: visitor.isLocked,
    syncState: visitor.syncState,
    emailStatus: message && getEmailStatus(message),
    openCount: message?.openCount,
  };
}

/** Records a visit under an email or phone, and returns the ids of the open houses that it has visited. */
function recordVisit(visitsByContact, contact, openHouseId) {
  if (!contact) return NO_VISITS;
  const openHouseIds = visitsByContact.get(contact);
  if (openHouseIds) {
    if (!openHouseIds.includes(openHouseId)) openHouseIds.push(openHouseId);
    return openHouseIds;
  }
  visitsByContact.set(contact, [openHouseId]);
  return NO_VISITS;
}

/**
 * Returns a row for each of the iterable `visitors`, newest first. A row holds only primitives, and is reused
 * while its visitor, its message in the Map `emailMessages` and `context` are the same. `visitCount` counts the
 * person's open houses up to this one.
 */
export function buildLeadRows(visitors, emailMessages, context) {
  const messageIndex = indexMessages(emailMessages);
  const entries = Array.from(visitors, getEntry);
  entries.sort((first, second) => first.time - second.time || (first.visitor.id < second.visitor.id ? -1 : 1));
  const visitsByContact = new Map();

  const rows = entries.map((entry) => {
    const { email, phoneE164, openHouseId } = entry.visitor;
    const emailVisits = recordVisit(visitsByContact, email, openHouseId);
    const phoneVisits = recordVisit(visitsByContact, phoneE164, openHouseId);
    const visitCount = emailVisits === phoneVisits ? 1 : new Set([...emailVisits, ...phoneVisits]).size;

    const message = findLatestMessage(entry.visitor, messageIndex);

    const cached = context.rowsByEntry.get(entry);
    if (cached?.row.visitCount === visitCount && cached.message === message) return cached.row;
    const row = buildRow(entry, visitCount, message, context);
    context.rowsByEntry.set(entry, { row, message });
    return row;
  });
  return rows.reverse();
}

/** Returns `rows` with `{ id, isHeading: true, time, timeZone }` before the rows of each day. */
export function insertDayHeadings(rows) {
  const items = [];
  groupBy(rows, (row) => row.dayNumber).forEach((dayRows, dayNumber) => {
    items.push({ id: `day-${dayNumber}`, isHeading: true, time: dayRows[0].time, timeZone: dayRows[0].timeZone });
    for (const row of dayRows) items.push(row);
  });
  return items;
}

/** Returns the other visitors, of the Map `visitors`, that have the email or phone of `visitor`. */
export function listOtherVisits({ id, email, phoneE164 }, visitors) {
  return [...visitors.values()].filter(
    (other) => other.id !== id && ((email && other.email === email) || (phoneE164 && other.phoneE164 === phoneE164)),
  );
}

/** "2nd visit", or undefined for the first. */
export function formatVisitCount(visitCount) {
  const isTeen = Math.floor(visitCount / 10) % 10 === 1;
  return visitCount > 1 ? `${visitCount}${(!isTeen && ORDINAL_SUFFIXES[visitCount % 10]) || 'th'} visit` : undefined;
}
