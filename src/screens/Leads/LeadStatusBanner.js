import { useNavigation } from '@react-navigation/native';

import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import { useIsOnline, useSyncStatus } from '../../hooks/useSyncStatus';
import { describeError } from '../../lib/errorMessages';

/** Says when the visitor has lost their open house, was refused by the server, or waits for a connection. */
export default function LeadStatusBanner({ visitor, hasOpenHouse, onMove }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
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
  if (error) {
    return (
      <Banner tone="danger" message={`Not uploaded. ${describeError(error)}`}>
        <Button label="Review" variant="plain" onPress={() => navigation.navigate('SyncStatus')} />
      </Banner>
    );
  }
  if (!visitor.syncState || isOnline) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message="Saved on this device. It uploads when you’re back online."
    />
  );
}
