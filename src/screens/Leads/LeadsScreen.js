import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import LeadFilters from './LeadFilters';
import LeadList from './LeadList';
import useLeadRows from './useLeadRows';
import FirstSyncState from '../../components/FirstSyncState';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import Screen from '../../components/ui/Screen';
import ScreenScrollView from '../../components/ui/ScreenScrollView';
import SearchField from '../../components/ui/SearchField';
import { SPACING } from '../../constants/theme';
import { useCollection } from '../../hooks/useRecords';
import { filterLeadRows } from '../../lib/leadSearch';
import { formatCount, formatNumber } from '../../lib/text';
import common from '../../styles/common';

export default function LeadsScreen({ navigation }) {
  const rows = useLeadRows();
  const openHouses = useCollection('openHouses');
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState({});
  const deferredQuery = useDeferredValue(query);
  const { minRating, isUnrepresented } = filters;
  const openHouseId = openHouses.has(filters.openHouseId) ? filters.openHouseId : undefined;

  const matchingRows = useMemo(
    () => rows && filterLeadRows(rows, { query: deferredQuery, openHouseId, minRating, isUnrepresented }),
    [deferredQuery, isUnrepresented, minRating, openHouseId, rows],
  );

  const addVisitor = () => navigation.navigate('LeadEditor', { openHouseId });

  function clearFilters() {
    setQuery('');
    setFilters({});
  }

  if (!rows?.length) {
    return (
      <Screen>
        <Header variant="tab" title="Leads" />
        <FirstSyncState isLoading={!rows}>
          <ScreenScrollView>
            <EmptyState
              icon="people-outline"
              title="No leads yet"
              message="Everyone who signs in at your open houses shows up here."
            >
              {openHouses.size > 0 ? (
                <Button label="Add a visitor" icon="person-add-outline" onPress={addVisitor} />
              ) : (
                <Button
                  label="Plan an open house"
                  icon="calendar-outline"
                  onPress={() => navigation.navigate('OpenHouses')}
                />
              )}
            </EmptyState>
          </ScreenScrollView>
        </FirstSyncState>
      </Screen>
    );
  }

  const matchPrefix = matchingRows.length < rows.length ? `${formatNumber(matchingRows.length)} of ` : '';
  return (
    <Screen>
      <Header variant="tab" title="Leads" subtitle={matchPrefix + formatCount(rows.length, 'lead')}>
        <View style={common.compactRow}>
          <IconButton icon="person-add-outline" label="Add a visitor" onPress={addVisitor} />
          <Button
            label="Export"
            icon="share-outline"
            variant="tinted"
            onPress={() => navigation.navigate('Export', { openHouseIds: openHouseId && [openHouseId] })}
          />
        </View>
      </Header>
      <View style={[common.column, styles.search]}>
        <SearchField placeholder="Search name, email or phone" value={query} onChangeText={setQuery} />
      </View>
      <LeadFilters filters={{ ...filters, openHouseId }} onChange={setFilters} />
      {matchingRows.length > 0 ? (
        <LeadList rows={matchingRows} scrollKey={[deferredQuery, openHouseId, minRating, isUnrepresented].join()} />
      ) : (
        <ScreenScrollView>
          <EmptyState icon="search" title="No leads match" message="Check the spelling, or try fewer filters.">
            <Button label="Show all leads" variant="tinted" onPress={clearFilters} />
          </EmptyState>
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginBottom: SPACING.sm },
});
