import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import EndReminderBanner from './EndReminderBanner';
import FollowUpCard from './FollowUpCard';
import QrCodeCard from './QrCodeCard';
import RefusalBanner from './RefusalBanner';
import StartKioskButton from './StartKioskButton';
import VisitorCountCard from './VisitorCountCard';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import SectionLabel from '../../components/ui/SectionLabel';
import { FREE_VISITOR_LIMIT } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import { useRecordsByOpenHouse } from '../../hooks/useRecords';
import { formatCount } from '../../lib/text';
import common from '../../styles/common';
import useStartKiosk from '../Kiosk/useStartKiosk';

/** Everything above the list of visitors. */
export default function OpenHouseOverview({ openHouse, listing, status }) {
  const navigation = useNavigation();
  const startKiosk = useStartKiosk();
  const visitorsByOpenHouse = useRecordsByOpenHouse('visitors');
  const openHouseId = openHouse.id;
  const visitors = visitorsByOpenHouse && (visitorsByOpenHouse.get(openHouseId) ?? []);
  const lockedCount = visitors?.filter((visitor) => visitor.isLocked).length;
  const reportButtonProps = {
    label: 'Seller report',
    icon: 'stats-chart-outline',
    onPress: () => navigation.navigate('SellerReport', { openHouseId }),
  };

  return (
    <View style={[common.stack, styles.overview]}>
      <RefusalBanner openHouse={openHouse} />
      {status === 'live' && <EndReminderBanner openHouse={openHouse} />}
      <VisitorCountCard visitors={visitors} status={status} />
      {status === 'ended' ? (
        <Button {...reportButtonProps} />
      ) : (
        <>
          <StartKioskButton openHouse={openHouse} />
          <View style={common.wrap}>
            <Button
              label="Slideshow"
              icon="play-outline"
              variant="plain"
              onPress={() => startKiosk(openHouse, 'slideshow')}
              style={styles.action}
            />
            <Button {...reportButtonProps} variant="plain" style={styles.action} />
          </View>
          <QrCodeCard openHouse={openHouse} listing={listing} onShow={() => startKiosk(openHouse, 'qrCode')} />
        </>
      )}
      <FollowUpCard openHouse={openHouse} />
      {lockedCount > 0 && (
        <Banner
          tone="warning"
          icon="lock-closed"
          message={`${formatCount(lockedCount, 'more visitor is', 'more visitors are')} saved. The free plan shows the first ${FREE_VISITOR_LIMIT}.`}
        >
          <Button
            label="Unlock with Premium"
            variant="plain"
            onPress={() => navigation.navigate('Paywall', { reason: 'lockedVisitors' })}
          />
        </Banner>
      )}
      <View style={common.row}>
        <SectionLabel label="Visitors" style={styles.heading} />
        <Button
          label="Add a visitor"
          icon="person-add-outline"
          variant="text"
          onPress={() => navigation.navigate('LeadEditor', { openHouseId })}
          style={styles.addButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { marginBottom: -SPACING.sm },
  action: { flexGrow: 1, minWidth: '45%' },
  heading: { flex: 1, paddingTop: 0 },
  addButton: { paddingHorizontal: SPACING.xs },
});
