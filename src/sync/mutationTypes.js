/**
 * Every write that the outbox can hold. A mutation is
 * `{ id, sequence, type, recordId, body, createdAt, state: 'pending' | 'failed', error?, attemptCount? }`.
 *
 * - `kind` is `put` (creates or replaces), `update` (needs the record) or `delete`.
 * - `apply(record, body, mutation)` predicts the server's result, for the overlay.
 * - `parent` names the body field, and its collection, of a record that must reach the server first.
 */

const mergeBody = (record, body) => ({ ...record, ...body });

/** A PUT clears each optional field that its body omits. */
function replaceFields(defaults, optionalFields) {
  const clearedFields = Object.fromEntries(optionalFields.map((field) => [field, undefined]));
  return (record, body, { createdAt }) => ({ createdAt, ...defaults, ...record, ...clearedFields, ...body });
}

function predictConsent(consent, consentSource, consentedAt) {
  return consent ? { consentSource, consentedAt } : { consentSource: undefined, consentedAt: undefined };
}

function applyVisitorPut(record, body) {
  const consentSource = body.source === 'manual' ? 'in_person' : 'form';
  return (
    record ?? {
      source: 'kiosk',
      isLocked: false,
      ...body,
      ...predictConsent(body.consent, consentSource, body.createdAt),
    }
  );
}

function applyVisitorPatch(record, body, { createdAt }) {
  const isConsentChanged = body.consent !== undefined && body.consent !== record.consent;
  return { ...record, ...body, ...(isConsentChanged && predictConsent(body.consent, 'in_person', createdAt)) };
}

const definePut = (collection, path, apply, parent) => ({
  kind: 'put',
  method: 'PUT',
  collection,
  path,
  apply,
  parent,
});
const defineUpdate = (collection, method, path, apply = mergeBody, parent) => ({
  kind: 'update',
  method,
  collection,
  path,
  apply,
  parent,
});
const defineDelete = (collection, path) => ({ kind: 'delete', method: 'DELETE', collection, path });

const LISTING_PARENT = { field: 'listingId', collection: 'listings' };
const OPEN_HOUSE_PARENT = { field: 'openHouseId', collection: 'openHouses' };

export const MUTATION_TYPES = {
  patchAccount: defineUpdate('agents', 'PATCH', '/account'),

  putListing: definePut(
    'listings',
    '/listings/:id',
    replaceFields({ status: 'active', pagePublished: false, photoIds: [] }, [
      'price',
      'beds',
      'baths',
      'areaSqft',
      'description',
      'listedBy',
    ]),
  ),
  patchListing: defineUpdate('listings', 'PATCH', '/listings/:id'),
  /** Body: `{ visitorCount }`. */
  deleteListing: defineDelete('listings', '/listings/:id'),

  /** Body: `{ listingId, width, height }`. The file store holds the picture under the photo's id. */
  uploadPhoto: { kind: 'put', collection: 'photos', apply: (record, body) => record ?? body, parent: LISTING_PARENT },
  deletePhoto: defineDelete('photos', '/photos/:id'),

  putQuestionSet: definePut('questionSets', '/question-sets/:id', replaceFields({}, [])),
  deleteQuestionSet: defineDelete('questionSets', '/question-sets/:id'),

  putEmailTemplate: definePut('emailTemplates', '/email-templates/:id', replaceFields({}, ['name'])),
  deleteEmailTemplate: defineDelete('emailTemplates', '/email-templates/:id'),

  putOpenHouse: definePut(
    'openHouses',
    '/open-houses/:id',
    replaceFields({ reportQuestionIds: [] }, [
      'questionSetId',
      'templateId',
      'notice',
      'phoneCountry',
      'skipsRepresentedVisitors',
    ]),
    LISTING_PARENT,
  ),
  patchOpenHouse: defineUpdate('openHouses', 'PATCH', '/open-houses/:id'),
  /** Body of the next three: `{ occurredAt }`. */
  startOpenHouse: defineUpdate('openHouses', 'POST', '/open-houses/:id/start', (record, { occurredAt }) => ({
    ...record,
    startedAt: record.startedAt ?? occurredAt,
  })),
  endOpenHouse: defineUpdate('openHouses', 'POST', '/open-houses/:id/end', (record, { occurredAt }) => ({
    ...record,
    manuallyEndedAt: record.manuallyEndedAt ?? occurredAt,
  })),
  reopenOpenHouse: defineUpdate('openHouses', 'POST', '/open-houses/:id/reopen', (record) => ({
    ...record,
    manuallyEndedAt: undefined,
    endedAt: undefined,
    followUpRequestedAt: undefined,
    isFollowUpEnabled: false,
  })),
  sendFollowUps: defineUpdate('openHouses', 'POST', '/open-houses/:id/follow-ups', (record, _, { createdAt }) => ({
    ...record,
    followUpRequestedAt: createdAt,
    isFollowUpEnabled: true,
    isFollowUpCancelled: false,
  })),
  putReport: defineUpdate('openHouses', 'PUT', '/open-houses/:id/report', (record, { comment, questionIds = [] }) => ({
    ...record,
    reportComment: comment,
    reportQuestionIds: questionIds,
  })),
  deleteReport: defineUpdate('openHouses', 'DELETE', '/open-houses/:id/report', (record) => ({
    ...record,
    reportToken: undefined,
  })),
  /** Body: `{ visitorCount }`. */
  deleteOpenHouse: defineDelete('openHouses', '/open-houses/:id'),

  putVisitor: definePut('visitors', '/visitors/:id', applyVisitorPut, OPEN_HOUSE_PARENT),
  patchVisitor: defineUpdate('visitors', 'PATCH', '/visitors/:id', applyVisitorPatch, OPEN_HOUSE_PARENT),
  sendVisitorFollowUp: defineUpdate('visitors', 'POST', '/visitors/:id/follow-up'),
  deleteVisitor: defineDelete('visitors', '/visitors/:id'),
};

export const getMutationType = (mutation) => MUTATION_TYPES[mutation.type];
export const isPhotoUpload = (mutation) => mutation.type === 'uploadPhoto';
