import { StyleSheet, View } from 'react-native';

import PhotoImage from '../../components/PhotoImage';
import AppText from '../../components/ui/AppText';
import Badge from '../../components/ui/Badge';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import { RADIUS, SPACING } from '../../constants/theme';
import useLinkActions from '../../hooks/useLinkActions';
import { useCoverPhoto } from '../../hooks/useListingPhotos';
import useNow from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecords';
import { useIsOnline, usePublicUrl } from '../../hooks/useSyncStatus';
import { describeError } from '../../lib/errorMessages';
import { getStreet } from '../../lib/listing';
import { formatSchedule } from '../../lib/openHouse';
import common from '../../styles/common';

const BADGES = {
  none: { label: 'Not shared', tone: 'neutral' },
  creating: { label: 'Link on its way', tone: 'warning' },
  active: { label: 'Link is on', tone: 'success', hasDot: true },
  updating: { label: 'Updating', tone: 'warning' },
  revoking: { label: 'Revoking', tone: 'warning' },
};
const OFFLINE_MESSAGES = {
  creating: 'Saved on this device. The link is made online, so it will appear here once you’re connected.',
  updating: 'Saved on this device. The seller will see your changes once you’re connected.',
  revoking: 'The old link keeps working until this device is back online.',
};

/** The home, the state of its report's link, and what can be done with it. `report` is from useSellerReport. */
export default function ReportLinkCard({ openHouse, report }) {
  const { state, uploadError, hasChanges, saveReport } = report;
  const street = getStreet(useRecord('listings', openHouse.listingId));
  const coverPhoto = useCoverPhoto(openHouse.listingId);
  const now = useNow();
  const isOnline = useIsOnline();
  const url = `${usePublicUrl()}/r/${openHouse.reportToken}`;
  const { openLink, copyLink, shareLink } = useLinkActions(url, `Open house report: ${street}`);

  return (
    <Card style={common.stack}>
      <View style={common.row}>
        <PhotoImage photo={coverPhoto} size="thumbnail" style={styles.photo} />
        <View style={[common.grow, styles.summary]}>
          <AppText variant="header" numberOfLines={2}>
            {street}
          </AppText>
          <AppText variant="secondary">{formatSchedule(openHouse, now)}</AppText>
          <Badge {...BADGES[state]} style={styles.badge} />
        </View>
      </View>
      {uploadError && (
        <Banner tone="danger" message={`Your last change wasn’t applied. ${describeError(uploadError)}`} />
      )}
      {!isOnline && OFFLINE_MESSAGES[state] && (
        <Banner tone="warning" icon="cloud-offline-outline" message={OFFLINE_MESSAGES[state]} />
      )}
      {(state === 'none' || state === 'revoking') && (
        <>
          <AppText color="textSecondary">A private page for your seller that stays up to date and prints well.</AppText>
          <Button label="Create link" icon="link" onPress={saveReport} />
        </>
      )}
      {state === 'creating' && isOnline && <Button label="Creating link…" isBusy />}
      {openHouse.reportToken ? (
        <>
          {hasChanges && <Banner message="Tap Save so the seller sees your changes." />}
          <Button label="Share with seller" icon="share-outline" onPress={shareLink} />
          <View style={common.compactRow}>
            <Button label="Preview" icon="eye-outline" variant="plain" onPress={openLink} style={common.grow} />
            <Button label="Copy link" icon="copy-outline" variant="plain" onPress={copyLink} style={common.grow} />
          </View>
          <AppText variant="secondary" style={common.centerText}>
            Anyone with the link can open the report.
          </AppText>
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: 80, height: 80, borderRadius: RADIUS.control },
  summary: { alignItems: 'flex-start', gap: 2 },
  badge: { marginTop: SPACING.xs },
});
