import Badge from '../../components/ui/Badge';
import useNow from '../../hooks/useNow';
import { MINUTE_MS } from '../../lib/time';

const NEW_DURATION_MS = 10 * MINUTE_MS;

/** Marks a recent sign-in. It has its own clock, so that a tick does not render the card again. */
export default function NewBadge({ time }) {
  return useNow() - time < NEW_DURATION_MS ? <Badge label="New" /> : null;
}
