import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';

import LiveOpenHouseCard from './LiveOpenHouseCard';
import OpenHouseCard from './OpenHouseCard';
import OpenHousesEmptyState from './OpenHousesEmptyState';
import RowSeparator from './RowSeparator';
import FirstSyncState from '../../components/FirstSyncState';
import TourTarget from '../../components/TourTarget';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';
import SectionLabel from '../../components/ui/SectionLabel';
import useNow from '../../hooks/useNow';
import { useCollection } from '../../hooks/useRecords';
import useRefresh from '../../hooks/useRefresh';
import { groupByStatus } from '../../lib/openHouse';
import { formatNumber, joinDetails } from '../../lib/text';
import useListPadding from '../../styles/useListPadding';

// An open house that goes live appears above the first row, and must not be scrolled out of sight.
const SCROLL_ANCHORING = { disabled: true };

export default function OpenHousesScreen({ navigation }) {
  const openHouses = useCollection('openHouses');
  const now = useNow();
  const listPadding = useListPadding();
  const refreshProps = useRefresh();
  const groups = useMemo(() => groupByStatus(openHouses.values(), now), [now, openHouses]);
  const items = useMemo(() => buildItems(groups), [groups]);

  return (
    <Screen>
      <Header variant="tab" title="Open Houses" subtitle={describeGroups(groups)}>
        <TourTarget name="newOpenHouse">
          <Button
            label="New"
            aria-label="New open house"
            icon="add"
            variant="tinted"
            onPress={() => navigation.navigate('OpenHouseEditor')}
          />
        </TourTarget>
      </Header>
      {items.length === 0 ? (
        <FirstSyncState>
          <OpenHousesEmptyState />
        </FirstSyncState>
      ) : (
        <FlashList
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => item.label ?? item.openHouse.id}
          getItemType={(item) => item.type}
          ItemSeparatorComponent={RowSeparator}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          contentContainerStyle={listPadding}
          {...refreshProps}
        />
      )}
    </Screen>
  );
}

function describeGroups({ live, scheduled, ended }) {
  const summary = joinDetails(
    live.length > 0 && `${formatNumber(live.length)} live`,
    scheduled.length > 0 && `${formatNumber(scheduled.length)} coming up`,
  );
  return summary || (ended.length > 0 ? 'Nothing coming up' : undefined);
}

function buildItems({ live, scheduled, ended }) {
  const buildSection = (label, openHouses) =>
    openHouses.length > 0
      ? [{ type: 'label', label }, ...openHouses.map((openHouse) => ({ type: 'row', openHouse }))]
      : [];
  return [
    ...live.map((openHouse) => ({ type: 'live', openHouse })),
    ...buildSection('Coming up', scheduled),
    ...buildSection('Past', ended),
  ];
}

function renderItem({ item, index }) {
  if (item.type === 'label') return <SectionLabel label={item.label} />;
  if (item.type === 'live') return <LiveOpenHouseCard openHouse={item.openHouse} isTourTarget={index === 0} />;
  return <OpenHouseCard openHouse={item.openHouse} />;
}
