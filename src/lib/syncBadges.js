/** The props of a record's Badge, by its `syncState`. */
export const SYNC_BADGES = {
  pending: { label: 'On device', tone: 'warning', icon: 'cloud-offline-outline' },
  failed: { label: 'Needs attention', tone: 'danger', icon: 'alert-circle' },
};
