import { useMemo, useState } from 'react';

import ExportScopeSheet from './ExportScopeSheet';
import useLeadRecords from './useLeadRecords';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
import OptionRow from '../../components/ui/OptionRow';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import ScreenScrollView from '../../components/ui/ScreenScrollView';
import SectionLabel from '../../components/ui/SectionLabel';
import Skeleton from '../../components/ui/Skeleton';
import useExclusiveAction from '../../hooks/useExclusiveAction';
import { useCollection } from '../../hooks/useRecords';
import { useClock, useServices } from '../../hooks/useRuntime';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { buildExportCsv, getExportFileName, selectExportVisitors } from '../../lib/leadExport';
import { getLocation } from '../../lib/leadRows';
import { formatCount } from '../../lib/text';
import { getDeviceTimeZone } from '../../lib/time';

const LAYOUT_OPTIONS = [
  {
    value: 'standard',
    icon: 'document-text-outline',
    label: 'Standard',
    description: 'Contact details and rating, for any CRM',
  },
  {
    value: 'spreadsheet',
    icon: 'grid-outline',
    label: 'Spreadsheet',
    description: 'Adds answers, notes, consent and email status',
  },
  {
    value: 'googleContacts',
    icon: 'people-outline',
    label: 'Google Contacts',
    description: 'Ready to import, labeled by address',
  },
];

export default function ExportScreen({ navigation, route }) {
  const visitors = useCollection('visitors');
  const records = useLeadRecords();
  const hasSynced = useSyncStatus((status) => status.hasSynced);
  const clock = useClock();
  const { fileStore, share } = useServices();
  const [openHouseIds, setOpenHouseIds] = useState(route.params?.openHouseIds);
  const [layout, setLayout] = useState('standard');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [runningAction, runAction] = useExclusiveAction();
  const selection = useMemo(() => visitors && selectExportVisitors(visitors, openHouseIds), [openHouseIds, visitors]);

  async function exportLeads() {
    setHasFailed(false);
    // Building a large file blocks the thread, so the spinner is drawn first.
    await new Promise((resolve) => requestAnimationFrame(resolve));
    try {
      const fileName = getExportFileName(layout, clock.getTime(), getDeviceTimeZone());
      const uri = await fileStore.writeExport(fileName, buildExportCsv(layout, selection.visitors, records));
      await share.shareCsvFile(uri);
    } catch (error) {
      console.warn('Writing or sharing the export failed', error);
      setHasFailed(true);
    }
  }

  if (!selection || !records) {
    return (
      <Screen>
        <Header title="Export leads" />
        <ScreenScrollView>
          <Skeleton cardCount={3} />
        </ScreenScrollView>
      </Screen>
    );
  }

  const { lockedCount, unsentCount } = selection;
  const leadCount = selection.visitors.length;
  return (
    <Screen>
      <Header title="Export leads" subtitle="A CSV file to share or import" />
      <ScreenScrollView>
        <SectionLabel label="Which leads" />
        <RowGroup>
          <OptionRow
            icon="albums-outline"
            label="All open houses"
            isSelected={!openHouseIds}
            onPress={() => setOpenHouseIds(undefined)}
          />
          <OptionRow
            icon="calendar-outline"
            label="Choose open houses"
            description={openHouseIds && describeScope(openHouseIds, records)}
            isSelected={Boolean(openHouseIds)}
            onPress={() => setIsSheetVisible(true)}
          />
        </RowGroup>
        <SectionLabel label="Layout" />
        <RowGroup>
          {LAYOUT_OPTIONS.map(({ value, ...rowProps }) => (
            <OptionRow key={value} isSelected={value === layout} onPress={() => setLayout(value)} {...rowProps} />
          ))}
        </RowGroup>
        {!hasSynced && (
          <Banner tone="warning" message="Your account hasn’t finished loading, so some leads may be missing." />
        )}
        {unsentCount > 0 && (
          <Banner
            icon="phone-portrait-outline"
            message={`Includes ${formatCount(unsentCount, 'visitor')} saved only on this device.`}
          />
        )}
        {lockedCount > 0 && (
          <Banner
            tone="warning"
            icon="lock-closed"
            message={`${formatCount(lockedCount, 'locked visitor is', 'locked visitors are')} left out.`}
          >
            <Button
              label="Unlock with Premium"
              variant="plain"
              onPress={() => navigation.navigate('Paywall', { reason: 'lockedVisitors' })}
            />
          </Banner>
        )}
        {hasFailed && (
          <Banner
            tone="danger"
            message="The file couldn’t be shared. Check that this device has free space, then try again."
          />
        )}
        <Button
          label={leadCount > 0 ? `Export ${formatCount(leadCount, 'lead')}` : 'No leads to export'}
          icon="share-outline"
          disabled={leadCount === 0}
          isBusy={runningAction === 'export'}
          onPress={() => runAction('export', exportLeads)}
        />
      </ScreenScrollView>
      <ExportScopeSheet
        isVisible={isSheetVisible}
        openHouseIds={openHouseIds ?? []}
        onChange={setOpenHouseIds}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}

function describeScope(openHouseIds, { openHouses, listings }) {
  if (openHouseIds.length === 1) return getLocation(openHouses.get(openHouseIds[0]), listings).street;
  return openHouseIds.length === 0 ? 'None chosen' : formatCount(openHouseIds.length, 'open house');
}
