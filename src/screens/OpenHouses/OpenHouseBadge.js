import Badge from '../../components/ui/Badge';

const STATUS_BADGES = {
  scheduled: { label: 'Scheduled', tone: 'info' },
  live: { label: 'Live now', tone: 'success', hasDot: true },
  ended: { label: 'Ended', tone: 'neutral' },
};
const SYNC_BADGES = {
  pending: { label: 'On device', tone: 'warning', icon: 'cloud-offline-outline' },
  failed: { label: 'Not uploaded', tone: 'danger' },
};

/** Shows `status`, or `syncState` in its place when that is given. */
export default function OpenHouseBadge({ status, syncState }) {
  return <Badge {...(SYNC_BADGES[syncState] ?? STATUS_BADGES[status])} />;
}
