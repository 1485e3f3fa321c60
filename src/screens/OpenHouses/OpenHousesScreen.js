import { FlatList } from 'react-native';

import LiveOpenHouseCard from './LiveOpenHouseCard';
import OpenHouseCard from './OpenHouseCard';
import OpenHousesEmptyState from './OpenHousesEmptyState';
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
import common from '../../styles/common';
import useListPadding from '../../styles/useListPadding';

export default function OpenHousesScreen({ navigation }) {
  const openHouses = useCollection('openHouses');
  const now = useNow();
  const listPadding = useListPadding();
  const refreshProps = useRefresh();
  const groups = groupByStatus(openHouses.values(), now);
  const items = buildItems(groups);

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
        <FlatList
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => item.label ?? item.openHouse.id}
          contentContainerStyle={[common.stack, listPadding]}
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
