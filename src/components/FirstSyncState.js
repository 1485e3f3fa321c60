import { View } from 'react-native';

import useRefresh from '../hooks/useRefresh';
import { useIsOnline, useSyncStatus } from '../hooks/useSyncStatus';
import common from '../styles/common';
import Button from './ui/Button';
import EmptyState from './ui/EmptyState';
import Skeleton from './ui/Skeleton';

/** Wraps the empty state of a list, so that records that have not arrived yet never look like no records. */
export default function FirstSyncState({ isLoading = false, hasPhoto, children }) {
  const hasSynced = useSyncStatus((status) => status.hasSynced);
  const isOnline = useIsOnline();
  const { refreshing, onRefresh } = useRefresh();

  if (isLoading || (!hasSynced && isOnline)) {
    return (
      <View style={common.column}>
        <Skeleton hasPhoto={hasPhoto} cardCount={hasPhoto ? 2 : 5} />
      </View>
    );
  }
  if (hasSynced) return children;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="Your account hasn’t loaded yet"
      message="Nothing is lost. Check your connection and try again."
    >
      <Button label="Retry" icon="refresh" isBusy={refreshing} onPress={onRefresh} />
    </EmptyState>
  );
}
