import { getEmailBadge } from './emailHistory';
import { formatVisitCount } from './leadRows';
import { SYNC_BADGES } from './syncBadges';
import { joinDetails } from './text';

const LOCKED_BADGE = { label: 'Locked', tone: 'neutral', icon: 'lock-closed' };
const SOURCE_LABELS = { kiosk: 'Kiosk', qr: 'QR code', manual: 'Added by hand' };
const BUYER_AGENT_LABELS = { true: 'Has an agent', false: 'No agent' };

export const getSourceLabel = (source) => SOURCE_LABELS[source];

/** Returns the props of the one badge on a lead's card, or undefined. `variant` is `all` or `openHouse`. */
export function getLeadBadge(row, variant) {
  if (row.isLocked) return LOCKED_BADGE;
  if (row.syncState) return SYNC_BADGES[row.syncState];
  if (row.emailStatus) return getEmailBadge(row.emailStatus, row.openCount);
  const isSourceShown = variant === 'openHouse' && row.source !== 'kiosk';
  return isSourceShown ? { label: getSourceLabel(row.source), tone: 'neutral' } : undefined;
}

/** Returns the line under the name on a lead's card. */
export function getLeadSummary(row, variant) {
  if (row.isLocked) return 'Upgrade to view';
  if (variant === 'all') {
    const agentLabel = row.hasBuyerAgent === false && BUYER_AGENT_LABELS.false;
    return joinDetails(row.street, formatVisitCount(row.visitCount), agentLabel);
  }
  return joinDetails(BUYER_AGENT_LABELS[row.hasBuyerAgent], row.firstChoice) || row.email || row.phoneE164;
}

/** Returns the ways to reach the visitor. `fallbackMessage` is for a device that has no app for `url`. */
export function listContactLinks({ email, phoneE164 }) {
  const phoneLink = { address: phoneE164, fallbackMessage: 'No app here can do that, so the number was copied.' };
  return [
    phoneE164 && { ...phoneLink, label: 'Call', icon: 'call-outline', url: `tel:${phoneE164}` },
    phoneE164 && { ...phoneLink, label: 'Text', icon: 'chatbubble-outline', url: `sms:${phoneE164}` },
    email && {
      label: 'Email',
      icon: 'mail-outline',
      // An address may contain "?" and "&", which would otherwise start the link's header fields.
      url: `mailto:${email.split('@').map(encodeURIComponent).join('@')}`,
      address: email,
      fallbackMessage: 'No mail app is set up, so the address was copied.',
    },
  ].filter(Boolean);
}
