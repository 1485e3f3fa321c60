import { getHasBuyerAgent } from './answers';
import { findExclusionReason } from './followUpEligibility';
import { getEndTime, getOpenHouseStatus } from './openHouse';
import { formatCount } from './text';
import { formatMoment, HOUR_MS } from './time';

// The server holds a message that is overdue by more than this.
const MAX_OVERDUE_MS = 72 * HOUR_MS;

/** The server forgets a request when an edit makes the open house live again. */
function getDueTime(openHouse, isEnded) {
  return isEnded && openHouse.followUpRequestedAt
    ? Date.parse(openHouse.followUpRequestedAt)
    : getEndTime(openHouse) + openHouse.sendDelayHours * HOUR_MS;
}

/** The server stores the plan at the end, or at a request to send. Until it has, the current plan decides. */
function isFollowUpEnabled(openHouse, isEnded, isPremium) {
  return isEnded && (openHouse.endedAt || openHouse.followUpRequestedAt) ? openHouse.isFollowUpEnabled : isPremium;
}

function listEligibleAddresses({ openHouse, visitors, suppressedAddresses, questions }) {
  const isEligible = (visitor) =>
    !visitor.isLocked &&
    !suppressedAddresses.has(visitor.email) &&
    !findExclusionReason(visitor, openHouse, getHasBuyerAgent(visitor, questions));
  return [...new Set(visitors.filter(isEligible).map((visitor) => visitor.email))];
}

/**
 * Returns what has happened and will happen to an open house's follow-ups. `state` is one of done, noTemplate,
 * freePlan, cancelled, noRecipients, notRequested, held, sending and scheduled.
 *
 * @param {object} input `{ openHouse, visitors, messages, suppressedAddresses, questions, hasTemplate, isPremium, now }`
 */
export function summarizeFollowUps(input) {
  const { openHouse, messages, hasTemplate, isPremium, now } = input;
  const isEnded = getOpenHouseStatus(openHouse, now) === 'ended';
  const dueTime = getDueTime(openHouse, isEnded);
  // `now` can precede an end or a request that was written a moment ago.
  const isImmediate = isEnded && (Boolean(openHouse.followUpRequestedAt) || openHouse.sendDelayHours === 0);
  const isDue = isImmediate || dueTime <= now;
  const isEnabled = isFollowUpEnabled(openHouse, isEnded, isPremium);
  const isRequestPending = openHouse.syncState === 'pending' && Boolean(openHouse.followUpRequestedAt);

  const messagesByAddress = new Map(messages.map((message) => [message.recipient, message]));
  const addresses = listEligibleAddresses(input);
  const getStatus = (address) => messagesByAddress.get(address)?.status ?? 'queued';
  const isHeld = (address) =>
    !isRequestPending && (messagesByAddress.get(address)?.isHeld ?? now - dueTime > MAX_OVERDUE_MS);
  const unsentAddresses = addresses.filter((address) => getStatus(address) === 'queued');
  const countMessages = (...statuses) => messages.filter((message) => statuses.includes(message.status)).length;
  const counts = {
    unsentCount: unsentAddresses.length,
    heldCount: unsentAddresses.filter(isHeld).length,
    failedCount: addresses.filter((address) => getStatus(address) === 'failed').length,
    sentCount: countMessages('sent', 'delivered', 'opened', 'bounced'),
    openedCount: countMessages('opened'),
    bouncedCount: countMessages('bounced'),
  };

  function getState() {
    if (counts.unsentCount === 0 && counts.sentCount + counts.failedCount > 0) return 'done';
    if (!isEnabled && !isPremium) return 'freePlan';
    if (!hasTemplate) return 'noTemplate';
    if (openHouse.isFollowUpCancelled) return 'cancelled';
    if (counts.unsentCount === 0) return 'noRecipients';
    if (!isEnabled) return 'notRequested';
    if (counts.heldCount === counts.unsentCount) return 'held';
    return isDue ? 'sending' : 'scheduled';
  }

  const state = getState();
  const requestableCount = counts.failedCount + (state === 'sending' ? counts.heldCount : counts.unsentCount);
  const canSendNow = isEnded && isPremium && hasTemplate && requestableCount > 0;
  return { ...counts, state, isEnded, dueTime, isDue, canSendNow };
}

/** Returns the `title` and `message` that explain a result of summarizeFollowUps. */
export function describeFollowUps(summary, timeZone, now) {
  const { state, isEnded, unsentCount, heldCount, failedCount } = summary;
  const moment = formatMoment(summary.dueTime, timeZone, now);
  const dueCount = unsentCount - heldCount;
  const noneTitle = summary.sentCount > 0 ? 'No more follow-ups will go out' : 'No follow-ups will go out';
  const waitingTitle = `${formatCount(unsentCount, 'follow-up is', 'follow-ups are')} waiting for you`;

  switch (state) {
    case 'done':
      return failedCount > 0
        ? { title: `${formatCount(failedCount, 'follow-up')} couldn’t be sent`, message: 'You can try again.' }
        : { title: 'Follow-ups sent', message: 'Some mail apps hide opens, so more people may have read yours.' };
    case 'freePlan':
      return { title: noneTitle, message: 'Automatic follow-up is part of Premium.' };
    case 'noTemplate':
      return { title: noneTitle, message: 'This open house has no email template.' };
    case 'cancelled':
      return { title: noneTitle, message: 'You cancelled them for this open house.' };
    case 'noRecipients':
      return isEnded
        ? { title: noneTitle, message: 'Nobody agreed to email, or those who did are skipped or unsubscribed.' }
        : { title: `Follow-ups go out ${moment}`, message: 'Each visitor who agrees to email gets one.' };
    case 'notRequested':
      return { title: waitingTitle, message: 'This open house ended before you had Premium.' };
    case 'held':
      return { title: waitingTitle, message: 'Late emails, and those to a corrected address, need your go-ahead.' };
    case 'sending':
      return {
        title: `Sending ${formatCount(dueCount, 'follow-up')}`,
        message: 'You don’t need to keep the app open.',
      };
    default:
      return {
        title: `${formatCount(dueCount, 'follow-up goes', 'follow-ups go')} out ${moment}`,
        message: isEnded ? 'One to each address that agreed to email.' : 'Sooner, if you end the open house yourself.',
      };
  }
}

/** Says how many emails ending an open house sends. `summary` is that of the open house as if it ended at `now`. */
export function describeEmailsAtEnd(summary, timeZone, now) {
  if (!['sending', 'scheduled'].includes(summary.state)) {
    const reason = summary.state === 'done' ? '' : ` ${describeFollowUps(summary, timeZone, now).message}`;
    return `No follow-up emails will be sent.${reason}`;
  }
  const moment = summary.state === 'sending' ? 'right away' : formatMoment(summary.dueTime, timeZone, now);
  return `${formatCount(summary.unsentCount, 'follow-up email')} will go out ${moment}.`;
}

/** Says, for the editor, when the follow-ups of a Premium agent's `openHouse` go out. */
export function describePlannedFollowUps(openHouse, now) {
  if (openHouse.isFollowUpCancelled) return 'You cancelled the follow-ups for this open house.';
  const isEnded = getOpenHouseStatus(openHouse, now) === 'ended';
  if (!isFollowUpEnabled(openHouse, isEnded, true)) return 'Follow-ups wait until you send them.';
  const dueTime = getDueTime(openHouse, isEnded);
  if (now - dueTime > MAX_OVERDUE_MS) return 'Any unsent follow-ups wait until you send them.';
  if (dueTime <= now) return 'Any unsent follow-ups go out as soon as you save.';
  const sentence = `Follow-ups go out ${formatMoment(dueTime, openHouse.timeZone, now)}.`;
  return isEnded ? sentence : `${sentence} The wait starts when you tap End, or 2 hours after the end time.`;
}
