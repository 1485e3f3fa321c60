import { FlatList } from 'react-native';

import OpenHouseMenu from './OpenHouseMenu';
import OpenHouseOverview from './OpenHouseOverview';
import MissingRecordScreen from '../../components/MissingRecordScreen';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import Header from '../../components/ui/Header';
import IconTile from '../../components/ui/IconTile';
import Screen from '../../components/ui/Screen';
import Skeleton from '../../components/ui/Skeleton';
import useNow from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecords';
import useRefresh from '../../hooks/useRefresh';
import { getStreet } from '../../lib/listing';
import { formatSchedule, getOpenHouseStatus } from '../../lib/openHouse';
import common from '../../styles/common';
import useListPadding from '../../styles/useListPadding';
import LeadCard from '../Leads/LeadCard';
import useLeadRows from '../Leads/useLeadRows';

const renderLead = ({ item }) => <LeadCard row={item} variant="openHouse" />;

export default function OpenHouseDetailScreen({ route }) {
  const { openHouseId } = route.params;
  const openHouse = useRecord('openHouses', openHouseId);
  const listing = useRecord('listings', openHouse?.listingId);
  const rows = useLeadRows({ openHouseId });
  const now = useNow();
  const listPadding = useListPadding();
  const refreshProps = useRefresh();

  if (!openHouse) return <MissingRecordScreen noun="open house" />;

  const status = getOpenHouseStatus(openHouse, now);
  const emptyList = rows ? (
    <Card style={common.row}>
      <IconTile icon="people-outline" size={44} isRound />
      <AppText color="textSecondary" style={common.grow}>
        {status === 'ended'
          ? 'Nobody signed in. You can still add visitors by hand.'
          : 'Visitors appear here as they sign in.'}
      </AppText>
    </Card>
  ) : (
    <Skeleton cardCount={2} />
  );

  return (
    <Screen>
      <Header title={getStreet(listing)} subtitle={formatSchedule(openHouse, now)}>
        <OpenHouseMenu openHouse={openHouse} title={getStreet(listing)} hasVisitors={rows?.length > 0} now={now} />
      </Header>
      <FlatList
        data={rows}
        renderItem={renderLead}
        keyExtractor={(row) => row.id}
        ListHeaderComponent={<OpenHouseOverview openHouse={openHouse} listing={listing} status={status} />}
        ListEmptyComponent={emptyList}
        contentContainerStyle={[common.stack, listPadding]}
        {...refreshProps}
      />
    </Screen>
  );
}
