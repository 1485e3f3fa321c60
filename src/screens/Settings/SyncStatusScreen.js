import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import StatusCard from './StatusCard';
import SyncIssueCard from './SyncIssueCard';
import useSyncIssues from './useSyncIssues';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
import ListRow from '../../components/ui/ListRow';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import SectionLabel from '../../components/ui/SectionLabel';
import { SPACING } from '../../constants/theme';
import useRefresh from '../../hooks/useRefresh';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { countMutations, getSyncState } from '../../lib/syncSummary';
import common from '../../styles/common';
import useListPadding from '../../styles/useListPadding';
import MoveVisitorSheet from '../Leads/MoveVisitorSheet';

export default function SyncStatusScreen() {
  const { icon, tone, title, message } = useSyncStatus(getSyncState);
  const { issues, waitingMutations } = useSyncIssues();
  const { refreshing, onRefresh } = useRefresh();
  const listPadding = useListPadding();
  const [move, setMove] = useState({ visitorIds: [], isVisible: false });

  const header = (
    <View style={[common.stack, styles.item]}>
      <StatusCard icon={icon} tone={tone} title={title} message={message}>
        <Button variant="plain" icon="sync" label="Sync now" isBusy={refreshing} onPress={onRefresh} />
      </StatusCard>
      {issues.length > 0 && <SectionLabel label="Needs attention" />}
    </View>
  );
  const footer = waitingMutations.length > 0 && (
    <View style={common.stack}>
      <SectionLabel label="Waiting to upload" />
      <RowGroup>
        {countMutations(waitingMutations).map((row) => (
          <ListRow key={row.icon} value="On device" {...row} />
        ))}
      </RowGroup>
    </View>
  );

  return (
    <Screen>
      <Header title="Sync status" />
      <FlatList
        data={issues}
        keyExtractor={(issue) => issue.id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <SyncIssueCard issue={item} onMove={(visitorIds) => setMove({ visitorIds, isVisible: true })} />
          </View>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={footer || null}
        contentContainerStyle={listPadding}
        refreshing={refreshing}
        onRefresh={onRefresh}
      />
      <MoveVisitorSheet {...move} onClose={() => setMove({ ...move, isVisible: false })} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACING.md },
});
