import { findCurrentMessage, listVisitorMessages } from './emailHistory';
import { findExclusionReason } from './followUpEligibility';
import { getOpenHouseStatus } from './openHouse';
import { formatCount } from './text';

const SUPPRESSION_STATES = {
  unsubscribed: { notice: 'They unsubscribed, so Doorbook won’t email this address again.' },
  bounced: {
    notice: 'This address doesn’t take mail. Correct it to send the follow-up again.',
    action: 'correctEmail',
  },
};

const EXCLUSION_STATES = {
  noEmail: { notice: 'They left no email address.', action: 'addEmail' },
  noConsent: { notice: 'They haven’t agreed to email, so no follow-up goes out.', action: 'recordConsent' },
  skipped: { notice: 'You stopped the follow-up for this visitor.', action: 'resume' },
  represented: { notice: 'This open house skips visitors who have an agent.' },
};

const isUnsent = (message) => message.status === 'queued' || message.status === 'failed';

/** Returns the state of a visitor whom the server does not email. */
function findExclusion({ visitor, openHouse, hasBuyerAgent, isPremium }) {
  const reason = findExclusionReason(visitor, openHouse, hasBuyerAgent);
  if (reason) return EXCLUSION_STATES[reason];
  if (!openHouse) return { notice: 'Their open house was deleted, so no follow-up goes out.' };
  if (!openHouse.templateId) return { notice: 'This open house has no follow-up email.', action: 'viewOpenHouse' };
  if (openHouse.isFollowUpCancelled)
    return { notice: 'Follow-ups are stopped for this open house.', action: 'viewOpenHouse' };
  if (openHouse.isFollowUpEnabled) return undefined;
  if (!isPremium) return { notice: 'Automatic follow-ups come with Premium.', action: 'upgrade' };
  return openHouse.endedAt && { notice: 'Follow-ups haven’t been sent for this open house.', action: 'viewOpenHouse' };
}

function describeUnsent({ visitor, openHouse, isPremium, isSendRequested, now }, currentMessage, messages) {
  if (getOpenHouseStatus(openHouse, now) !== 'ended') {
    const delay = openHouse.sendDelayHours > 0 ? `${formatCount(openHouse.sendDelayHours, 'hour')} after` : 'when';
    return { notice: `The follow-up goes out ${delay} the open house ends.` };
  }
  if (isSendRequested) return { notice: 'The follow-up goes out as soon as this device syncs.' };

  // The server holds the message to a corrected address until the agent requests it.
  const wasDispatched = messages.some(({ openHouseId, status }) => openHouseId === openHouse.id && status !== 'queued');
  const isCorrectionPending = !currentMessage && wasDispatched && visitor.syncState === 'pending';
  if (isCorrectionPending || currentMessage?.isHeld || currentMessage?.status === 'failed') {
    if (!isPremium) return { notice: 'Sending it needs Premium.', action: 'upgrade' };
    return { action: wasDispatched ? 'sendAgain' : 'sendNow' };
  }
  if (currentMessage) return {};
  const isSyncPending = visitor.syncState || !openHouse.endedAt;
  return {
    notice: isSyncPending ? 'The follow-up is scheduled once this device syncs.' : 'No follow-up is scheduled.',
  };
}

/**
 * Returns `{ messages, notice?, action?, canStop? }`: a visitor's email history, and what happens next.
 *
 * @param {object} facts `{ visitor, openHouse?, messageIndex, suppression?, hasBuyerAgent?, isPremium, isSendRequested, now }`
 */
export function describeVisitorFollowUp(facts) {
  const { visitor, messageIndex, suppression } = facts;
  const messages = listVisitorMessages(visitor, messageIndex);
  const currentMessage = findCurrentMessage(visitor, messageIndex);
  const dispatchedMessages = messages.filter((message) => message.status !== 'queued');

  const suppressionReason = suppression?.reason ?? (currentMessage?.status === 'bounced' && 'bounced');
  if (suppressionReason) return { messages: dispatchedMessages, ...SUPPRESSION_STATES[suppressionReason] };
  if (currentMessage && !isUnsent(currentMessage)) return { messages };

  const exclusion = findExclusion(facts);
  if (!exclusion) {
    const validMessages = messages.filter((message) => message === currentMessage || message.status !== 'queued');
    return { messages: validMessages, canStop: true, ...describeUnsent(facts, currentMessage, messages) };
  }
  // A message that stays queued for an excluded visitor belongs to another sign-in with the same address.
  if (currentMessage?.status === 'queued' && !visitor.syncState && currentMessage.visitorId !== visitor.id) {
    return { messages, notice: 'They signed in more than once, and get one email.', canStop: true };
  }
  return { messages: dispatchedMessages, ...exclusion };
}

/** Returns the writes that stop or resume the follow-up. Every sign-in of the address at that open house changes. */
export function buildSkipWrites(visitor, otherVisits, isFollowUpSkipped) {
  const duplicates = otherVisits.filter(
    ({ openHouseId, email }) => openHouseId === visitor.openHouseId && email === visitor.email,
  );
  return [visitor, ...duplicates].map(({ id }) => ({
    type: 'patchVisitor',
    recordId: id,
    body: { isFollowUpSkipped },
  }));
}
