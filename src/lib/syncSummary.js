import { groupBy } from './objects';
import { formatCount } from './text';

const CATEGORIES = {
  putVisitor: { noun: 'visitor', icon: 'people-outline' },
  uploadPhoto: { noun: 'photo', icon: 'images-outline' },
  putOpenHouse: { noun: 'open house', icon: 'calendar-outline' },
  putListing: { noun: 'listing', icon: 'home-outline' },
};
const OTHER_CATEGORY = { noun: 'change', icon: 'create-outline' };

/** Counts `mutations` by kind, visitors first, as `{ label, icon }`. Repeated saves of one record count once. */
export function countMutations(mutations) {
  const groups = groupBy(mutations, ({ type }) => CATEGORIES[type] ?? OTHER_CATEGORY);
  return [...Object.values(CATEGORIES), OTHER_CATEGORY]
    .filter((category) => groups.has(category))
    .map((category) => {
      const { size } = new Set(groups.get(category).map(({ type, recordId }) => `${type} ${recordId}`));
      const isRemainder = category === OTHER_CATEGORY && groups.size > 1;
      return { label: formatCount(size, isRemainder ? 'other change' : category.noun), icon: category.icon };
    });
}

/** "2 visitors, 1 photo and your purchase". Returns undefined when nothing is waiting. */
export function formatUnsentItems(mutations, hasPendingPurchase) {
  const labels = countMutations(mutations).map(({ label }) => label);
  if (hasPendingPurchase) labels.push('your purchase');
  return labels.length > 1 ? `${labels.slice(0, -1).join(', ')} and ${labels.at(-1)}` : labels[0];
}

export const SYNC_STATES = {
  failed: {
    title: 'Something needs your attention',
    message: 'The rest keeps syncing, and nothing is lost while you decide.',
    label: 'Needs attention',
    icon: 'alert-circle-outline',
    tone: 'warning',
  },
  offline: {
    title: 'Offline – saving on device',
    message: 'Keep working. Everything uploads by itself when you’re back online.',
    label: 'Offline',
    icon: 'cloud-offline-outline',
    tone: 'warning',
  },
  syncing: {
    title: 'Syncing…',
    message: 'You can keep working while this finishes.',
    label: 'Syncing',
    icon: 'cloud-upload-outline',
    tone: 'info',
  },
  synced: {
    title: 'Everything is saved and synced',
    message: 'Your account has everything from this device.',
    label: 'Up to date',
    icon: 'cloud-done-outline',
    tone: 'success',
  },
};

/** Returns the entry of SYNC_STATES for the sync engine's status. */
export function getSyncState({ isOnline, hasSynced, mutations }) {
  if (mutations.some(({ state }) => state === 'failed')) return SYNC_STATES.failed;
  if (!isOnline) return SYNC_STATES.offline;
  return mutations.length > 0 || !hasSynced ? SYNC_STATES.syncing : SYNC_STATES.synced;
}
