import { groupBy } from './objects';
import { formatDateTime } from './time';

const STATUS_BADGES = {
  queued: { label: 'Scheduled', tone: 'neutral' },
  held: { label: 'Not sent', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'info' },
  delivered: { label: 'Delivered', tone: 'info' },
  opened: { label: 'Opened', tone: 'success' },
  clicked: { label: 'Clicked', tone: 'success' },
  unsubscribed: { label: 'Unsubscribed', tone: 'warning' },
  bounced: { label: 'Bounced', tone: 'danger' },
  failed: { label: 'Send failed', tone: 'danger' },
};

const indexesByCollection = new WeakMap();

/** Indexes the Map `emailMessages` for listVisitorMessages and findCurrentMessage. */
export function indexMessages(emailMessages) {
  if (!indexesByCollection.has(emailMessages)) {
    indexesByCollection.set(emailMessages, {
      byVisitorId: groupBy(emailMessages.values(), (message) => message.visitorId),
      byRecipient: groupBy(emailMessages.values(), (message) => message.recipient),
    });
  }
  return indexesByCollection.get(emailMessages);
}

/** Returns the message of the visitor's open house to their current address. Duplicate sign-ins share it. */
export function findCurrentMessage(visitor, messageIndex) {
  return messageIndex.byRecipient.get(visitor.email)?.find((message) => message.openHouseId === visitor.openHouseId);
}

/** Returns the current message first, then those from before a correction or a move, newest first. */
export function listVisitorMessages(visitor, messageIndex) {
  const currentMessage = findCurrentMessage(visitor, messageIndex);
  const earlierMessages = (messageIndex.byVisitorId.get(visitor.id) ?? [])
    .filter((message) => message !== currentMessage)
    .sort((first, second) => Date.parse(second.dueAt) - Date.parse(first.dueAt));
  return currentMessage ? [currentMessage, ...earlierMessages] : earlierMessages;
}

/** Returns the message whose status stands for the visitor in a list or an export. */
export function findLatestMessage(visitor, messageIndex) {
  const currentMessage = findCurrentMessage(visitor, messageIndex);
  if (currentMessage || !messageIndex.byVisitorId.has(visitor.id)) return currentMessage;
  return listVisitorMessages(visitor, messageIndex)[0];
}

/** Returns the message's `status`, refined to held, clicked or unsubscribed. */
export function getEmailStatus(message) {
  if (message.status === 'queued') return message.isHeld ? 'held' : 'queued';
  if (message.status === 'bounced' || message.status === 'failed') return message.status;
  if (message.unsubscribedAt) return 'unsubscribed';
  return message.clickedAt ? 'clicked' : message.status;
}

/** Returns `{ label, tone }` for a result of getEmailStatus. */
export function getEmailBadge(emailStatus, openCount) {
  const badge = STATUS_BADGES[emailStatus];
  return emailStatus === 'opened' && openCount > 1 ? { ...badge, label: `Opened ${openCount}×` } : badge;
}

/** Returns what happened to `message`, in order, as `{ icon, tone, label, value?, description? }`. */
export function listMessageEvents(message, timeZone, now) {
  const status = getEmailStatus(message);
  const describeEvent = (time, icon, tone, label, prefix = '') =>
    time && { icon, tone, label, value: prefix + formatDateTime(time, timeZone, now) };
  const openEvent =
    message.openCount > 1
      ? describeEvent(
          message.firstOpenedAt,
          'mail-open-outline',
          'success',
          `Opened ${message.openCount} times`,
          'First on ',
        )
      : describeEvent(message.firstOpenedAt, 'mail-open-outline', 'success', 'Opened once');

  return [
    status === 'queued' && describeEvent(message.dueAt, 'time-outline', 'info', 'Scheduled'),
    status === 'held' && {
      icon: 'pause-outline',
      tone: 'warning',
      label: 'Not sent yet',
      description: 'It goes out when you send it.',
    },
    status === 'failed' && {
      icon: 'alert-circle-outline',
      tone: 'danger',
      label: 'Couldn’t be sent',
      description: 'The mail server didn’t accept it.',
    },
    describeEvent(message.sentAt, 'paper-plane-outline', 'success', 'Sent'),
    describeEvent(message.deliveredAt, 'checkmark-done', 'success', 'Delivered'),
    openEvent,
    describeEvent(message.clickedAt, 'link-outline', 'success', 'Clicked the link'),
    describeEvent(message.bouncedAt, 'return-up-back', 'danger', 'Bounced'),
    describeEvent(message.unsubscribedAt, 'notifications-off-outline', 'warning', 'Unsubscribed'),
  ].filter(Boolean);
}
