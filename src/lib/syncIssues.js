import { describeError } from './errorMessages';
import { getStreet } from './listing';
import { groupBy } from './objects';
import { formatCount, getFullName } from './text';

const MAX_LISTED_NAME_COUNT = 3;
const MISSING_PARENT_CODES = ['parent_deleted', 'not_found'];
const PAYWALL_REASONS = { plan_limit_reached: 'openHouseLimit', premium_required: 'followUp' };

/** For each mutation type: the collection of its record, what did not happen, and the editor that repairs it. */
export const MUTATION_DESCRIPTIONS = {
  patchAccount: { collection: 'agents', title: 'Account change not saved' },
  putListing: { collection: 'listings', title: 'Listing not uploaded', editor: ['ListingEditor', 'listingId'] },
  patchListing: { collection: 'listings', title: 'Listing change not saved' },
  deleteListing: { collection: 'listings', title: 'Listing not deleted' },
  uploadPhoto: { collection: 'photos', title: 'Photo not uploaded' },
  deletePhoto: { collection: 'photos', title: 'Photo not deleted' },
  putQuestionSet: {
    collection: 'questionSets',
    title: 'Question set not uploaded',
    editor: ['QuestionSetEditor', 'questionSetId'],
  },
  deleteQuestionSet: { collection: 'questionSets', title: 'Question set not deleted' },
  putEmailTemplate: {
    collection: 'emailTemplates',
    title: 'Email template not uploaded',
    editor: ['EmailTemplateEditor', 'templateId'],
  },
  deleteEmailTemplate: { collection: 'emailTemplates', title: 'Email template not deleted' },
  putOpenHouse: {
    collection: 'openHouses',
    title: 'Open house not uploaded',
    editor: ['OpenHouseEditor', 'openHouseId'],
  },
  patchOpenHouse: { collection: 'openHouses', title: 'Open house change not saved' },
  startOpenHouse: { collection: 'openHouses', title: 'Open house not started' },
  endOpenHouse: { collection: 'openHouses', title: 'Open house not ended' },
  reopenOpenHouse: { collection: 'openHouses', title: 'Open house not reopened' },
  sendFollowUps: { collection: 'openHouses', title: 'Follow-ups not sent' },
  putReport: { collection: 'openHouses', title: 'Seller report not saved' },
  deleteReport: { collection: 'openHouses', title: 'Seller report link not turned off' },
  deleteOpenHouse: { collection: 'openHouses', title: 'Open house not deleted' },
  putVisitor: { collection: 'visitors', title: 'Visitor not uploaded', editor: ['LeadEditor', 'visitorId'] },
  patchVisitor: { collection: 'visitors', title: 'Lead change not saved' },
  sendVisitorFollowUp: { collection: 'visitors', title: 'Follow-up not sent' },
  deleteVisitor: { collection: 'visitors', title: 'Lead not deleted' },
};

function getRecordName(record, listings) {
  if (!record) return undefined;
  if (record.listingId) return getStreet(listings.get(record.listingId));
  if (record.address) return getStreet(record);
  return record.firstName ? getFullName(record) : record.name || record.subject;
}

const isRefusedCreation = (record) => record?.syncState === 'failed' && !record.syncVersion;

/** Whether the open house cannot reach the server, because it or its listing was refused. */
function isOpenHouseBlocked(openHouse, listings) {
  if (!openHouse || openHouse.syncVersion) return false;
  return isRefusedCreation(openHouse) || isRefusedCreation(listings.get(openHouse.listingId));
}

/** Whether `mutation` holds a visitor who cannot upload until their open house is repaired or replaced. */
function isBlockedVisitor({ type, recordId, state, error, body }, { openHouses, listings, visitors }, hasSynced) {
  if (type !== 'putVisitor') return false;
  if (state === 'failed') return MISSING_PARENT_CODES.includes(error.code);
  const openHouse = openHouses.get(body.openHouseId);
  // `visitors` omits those whom the agent is deleting together with their open house.
  return openHouse ? isOpenHouseBlocked(openHouse, listings) : hasSynced && visitors.has(recordId);
}

function formatNames(visitors) {
  const names = visitors.slice(0, MAX_LISTED_NAME_COUNT).map(getFullName).join(', ');
  const remainingCount = visitors.length - MAX_LISTED_NAME_COUNT;
  return remainingCount > 0 ? `${names} and ${remainingCount} more` : names;
}

function describeBlockedVisitors([openHouseId, mutations], { openHouses, listings }) {
  const openHouse = openHouses.get(openHouseId);
  const cause = isOpenHouseBlocked(openHouse, listings)
    ? `The open house at ${getRecordName(openHouse, listings)} hasn’t uploaded. Fix it, or move`
    : 'The open house is no longer in your account. Move';
  return {
    id: openHouseId,
    title: `${formatCount(mutations.length, 'visitor')} only on this device`,
    subject: formatNames(mutations.map(({ body }) => body)),
    reason: `${cause} them to another one.`,
    mutations,
    openHouseId,
    visitorIds: mutations.map(({ recordId }) => recordId),
    canMove: true,
  };
}

function describeFailure(mutation, records) {
  const { id, type, recordId, body, error } = mutation;
  const { collection, title, editor } = MUTATION_DESCRIPTIONS[type];
  return {
    id,
    title,
    subject: getRecordName(records[collection].get(recordId), records.listings),
    reason: describeError(error),
    mutations: [mutation],
    editRoute: editor && [editor[0], { [editor[1]]: recordId }],
    paywallReason: PAYWALL_REASONS[error.code],
    ...(type === 'putVisitor' && { openHouseId: body.openHouseId, visitorIds: [recordId] }),
  };
}

/**
 * Splits the outbox into `issues`, which need the agent, and `waitingMutations`, which upload by themselves.
 * `records` maps each collection to its Map. An issue has `visitorIds` when discarding it would lose visitors;
 * those of one missing or refused open house form a single issue.
 */
export function classifyMutations({ mutations, hasSynced }, records) {
  const groups = groupBy(mutations, (mutation) =>
    isBlockedVisitor(mutation, records, hasSynced) ? 'blocked' : mutation.state,
  );
  const visitorGroups = groupBy(groups.get('blocked') ?? [], ({ body }) => body.openHouseId);
  return {
    issues: [
      ...[...visitorGroups].map((group) => describeBlockedVisitors(group, records)),
      ...(groups.get('failed') ?? []).map((mutation) => describeFailure(mutation, records)),
    ],
    waitingMutations: groups.get('pending') ?? [],
  };
}
