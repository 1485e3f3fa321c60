import Badge from '../../components/ui/Badge';
import { SYNC_BADGES } from '../../lib/syncBadges';

const STATUS_BADGES = {
  scheduled: { label: 'Scheduled', tone: 'info' },
  live: { label: 'Live now', tone: 'success', hasDot: true },
  ended: { label: 'Ended', tone: 'neutral' },
};

/** Shows `status`, or `syncState` in its place when that is given. */
export default function OpenHouseBadge({ status, syncState }) {
  return <Badge {...(SYNC_BADGES[syncState] ?? STATUS_BADGES[status])} />;
}
