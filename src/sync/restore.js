import { groupPageEntries } from './collections';
import { pickFields } from '../lib/objects';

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

/**
 * Returns the writes that give a restored server what it has neither stored nor deleted.
 * `pages` is its whole feed, and every collection of `replica` must be loaded.
 */
export function listRestoreWrites(replica, pages) {
  const groupedPages = pages.map(groupPageEntries);
  const writes = [];
  for (const [collection, recreate] of Object.entries(RECREATORS)) {
    const serverEntries = new Map(
      groupedPages.flatMap((entries) => entries[collection]).map((entry) => [entry.id, entry]),
    );
    replica.copyRecords(collection).forEach((record, recordId) => {
      const serverEntry = serverEntries.get(recordId);
      if (!serverEntry) writes.push(...recreate(record).map(([type, body]) => ({ type, recordId, body })));
      // Without its manual end, an open house would end again later and repeat its follow-ups.
      if (record.manuallyEndedAt && !serverEntry?.manuallyEndedAt && !serverEntry?.isDeleted) {
        writes.push({ type: 'endOpenHouse', recordId, body: { occurredAt: record.manuallyEndedAt } });
      }
    });
  }
  return writes;
}
