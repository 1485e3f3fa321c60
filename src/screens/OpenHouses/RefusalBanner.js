import { useNavigation } from '@react-navigation/native';

import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { describeError } from '../../lib/errorMessages';

const PAYWALL_REASONS = { plan_limit_reached: 'openHouseLimit', premium_required: 'followUp' };
const INTRODUCTIONS = {
  putListing: 'Its listing wasn’t uploaded.',
  putOpenHouse: 'This open house is saved only on this device.',
};

/** Says why the server refused the open house, a change to it, or the listing that it waits for. */
export default function RefusalBanner({ openHouse }) {
  const navigation = useNavigation();
  const isBlocking = ({ type, recordId }) =>
    recordId === openHouse.id || (type === 'putListing' && recordId === openHouse.listingId && !openHouse.publicToken);
  const mutation = useSyncStatus((status) =>
    status.mutations.find((candidate) => candidate.state === 'failed' && isBlocking(candidate)),
  );
  if (!mutation) return null;

  const reason = PAYWALL_REASONS[mutation.error.code];
  const introduction = (!openHouse.publicToken && INTRODUCTIONS[mutation.type]) || 'A change didn’t go through.';
  return (
    <Banner tone="danger" message={`${introduction} ${describeError(mutation.error)}`}>
      {reason && (
        <Button label="Upgrade to Premium" variant="plain" onPress={() => navigation.navigate('Paywall', { reason })} />
      )}
      <Button label="See what needs attention" variant="plain" onPress={() => navigation.navigate('SyncStatus')} />
    </Banner>
  );
}
