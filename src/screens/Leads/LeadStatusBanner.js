import { useNavigation } from '@react-navigation/native';

import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { describeError } from '../../lib/errorMessages';

/** Says when the visitor has lost their open house, or the server has refused a change. */
export default function LeadStatusBanner({ visitor, hasOpenHouse, onMove }) {
  const navigation = useNavigation();
  const error = useSyncStatus(
    ({ mutations }) => mutations.find(({ recordId, state }) => recordId === visitor.id && state === 'failed')?.error,
  );

  if (!hasOpenHouse) {
    return (
      <Banner
        tone="warning"
        message="Their open house was deleted. Move them to another one to keep them in your account."
      >
        <Button label="Choose an open house" variant="plain" onPress={onMove} />
      </Banner>
    );
  }
  if (!error) return null;
  return (
    <Banner tone="danger" message={`Not uploaded. ${describeError(error)}`}>
      <Button label="Review" variant="plain" onPress={() => navigation.navigate('SyncStatus')} />
    </Banner>
  );
}
