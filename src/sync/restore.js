import { groupPageEntries } from './collections';
import { pickFields } from '../lib/objects';

const HOUR_MS = 3_600_000;

const LISTING_FIELDS = ['address', 'price', 'beds', 'baths', 'areaSqft', 'description', 'listedBy'];
const OPEN_HOUSE_FIELDS = [
  'listingId',
  'startsAt',
  'endsAt',
  'timeZone',
  'sendDelayHours',
  'questionSetId',
  'templateId',
  'notice',
  'phoneCountry',
  'skipsRepresentedVisitors',
];
const VISITOR_FIELDS = [
  'openHouseId',
  'firstName',
  'lastName',
  'email',
  'phoneE164',
  'answers',
  'consent',
  'consentText',
  'noticeText',
  'source',
  'createdAt',
];

/** For each collection, parents first, the `[type, body]` pairs that create a record again. */
const RECREATORS = {
  listings: (listing) => [
    ['putListing', pickFields(listing, LISTING_FIELDS)],
    ['patchListing', pickFields(listing, ['status', 'pagePublished'])],
  ],
  questionSets: (set) => [['putQuestionSet', pickFields(set, ['name', 'questions'])]],
  emailTemplates: (template) => [['putEmailTemplate', pickFields(template, ['name', 'subject', 'body'])]],
  openHouses: (openHouse) => [['putOpenHouse', pickFields(openHouse, OPEN_HOUSE_FIELDS)]],
  visitors: (visitor) => {
    const body = {
      lastName: '',
      answers: {},
      consent: false,
      ...pickFields(visitor, VISITOR_FIELDS),
      isRestored: true,
    };
    const annotations = pickFields(visitor, ['rating', 'notes', 'isFollowUpSkipped']);
    return Object.keys(annotations).length > 0
      ? [
          ['putVisitor', body],
          ['patchVisitor', annotations],
        ]
      : [['putVisitor', body]];
  },
};

/** Fills in what the server lacks and repeats what stops email, but replaces nothing that may be newer. */
function repairVisitor(visitor, serverVisitor) {
  if (!serverVisitor || serverVisitor.syncVersion >= visitor.syncVersion) return [];
  const lostFields = ['rating', 'notes', 'isFollowUpSkipped'].filter(
    (field) => visitor[field] && !serverVisitor[field],
  );
  if (visitor.consent === false && serverVisitor.consent) lostFields.push('consent');
  return lostFields.length > 0 ? [['patchVisitor', pickFields(visitor, lostFields)]] : [];
}

/** `lostSentAt` is when a follow-up of the open house went out that the server does not know as sent. */
function repairOpenHouse(openHouse, serverOpenHouse, lostSentAt) {
  const { startedAt, manuallyEndedAt, endedAt, syncVersion } = openHouse;
  const restored = serverOpenHouse ?? { sendDelayHours: openHouse.sendDelayHours, syncVersion: 0 };
  // The server holds only the follow-ups that were due before the restore; one sent ahead of schedule would repeat.
  const wasSentEarly = Date.parse(lostSentAt) < Date.parse(endedAt) + restored.sendDelayHours * HOUR_MS;
  const isCancellationLost = openHouse.isFollowUpCancelled && restored.syncVersion < syncVersion;

  const repairs = [];
  if ((wasSentEarly || isCancellationLost) && !restored.isFollowUpCancelled) {
    repairs.push(['patchOpenHouse', { isFollowUpCancelled: true }]);
  }
  if (startedAt && !restored.startedAt) repairs.push(['startOpenHouse', { occurredAt: startedAt }]);
  // Without its manual end, an open house would end again later and repeat its follow-ups.
  if (manuallyEndedAt && !restored.manuallyEndedAt) repairs.push(['endOpenHouse', { occurredAt: manuallyEndedAt }]);
  return repairs;
}

/** Returns a Map from an open house's id to the earliest `sentAt` that `serverMessages` lack. */
function findLostSendTimes(messages, serverMessages) {
  const lostMessages = messages.filter(({ id, sentAt }) => sentAt && !serverMessages.get(id)?.sentAt);
  lostMessages.sort((first, second) => Date.parse(second.sentAt) - Date.parse(first.sentAt));
  return new Map(lostMessages.map(({ openHouseId, sentAt }) => [openHouseId, sentAt]));
}

/**
 * Returns the writes that give a restored server what it has neither stored nor deleted.
 * `pages` is its whole feed, and every collection of `replica` must be loaded.
 */
export function listRestoreWrites(replica, pages) {
  const groupedPages = pages.map(groupPageEntries);
  const indexServerEntries = (collection) =>
    new Map(groupedPages.flatMap((entries) => entries[collection]).map((entry) => [entry.id, entry]));
  const listRecords = (collection) => [...replica.copyRecords(collection).values()];
  const lostSendTimes = findLostSendTimes(listRecords('emailMessages'), indexServerEntries('emailMessages'));
  const repairers = {
    visitors: repairVisitor,
    openHouses: (openHouse, serverEntry) => repairOpenHouse(openHouse, serverEntry, lostSendTimes.get(openHouse.id)),
  };

  return Object.entries(RECREATORS).flatMap(([collection, recreate]) => {
    const serverEntries = indexServerEntries(collection);
    // The free plan locks the visitors that arrive last, so those who were locked must arrive last again.
    const records = listRecords(collection).sort((first, second) => Boolean(first.isLocked) - Boolean(second.isLocked));
    return records.flatMap((record) => {
      const serverEntry = serverEntries.get(record.id);
      if (serverEntry?.isDeleted) return [];
      const pairs = [...(serverEntry ? [] : recreate(record)), ...(repairers[collection]?.(record, serverEntry) ?? [])];
      return pairs.map(([type, body]) => ({ type, recordId: record.id, body }));
    });
  });
}
