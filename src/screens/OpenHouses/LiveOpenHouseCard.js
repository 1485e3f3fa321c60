import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import OpenHouseBadge from './OpenHouseBadge';
import StartKioskButton from './StartKioskButton';
import PhotoImage from '../../components/PhotoImage';
import PhotoScrim from '../../components/PhotoScrim';
import TourTarget from '../../components/TourTarget';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import { SPACING, TABLET_MIN_WIDTH } from '../../constants/theme';
import { useCoverPhoto } from '../../hooks/useListingPhotos';
import useNow from '../../hooks/useNow';
import { useRecord, useRecordsByOpenHouse } from '../../hooks/useRecords';
import { getStreet } from '../../lib/listing';
import { formatSchedule } from '../../lib/openHouse';
import { formatCount, joinDetails } from '../../lib/text';
import common from '../../styles/common';

const NO_BREAK_SPACE = '\u00a0';

export default memo(function LiveOpenHouseCard({ openHouse, isTourTarget }) {
  const navigation = useNavigation();
  const now = useNow();
  const isTablet = useWindowDimensions().width >= TABLET_MIN_WIDTH;
  const street = getStreet(useRecord('listings', openHouse.listingId));
  const cover = useCoverPhoto(openHouse.listingId);
  const visitors = useRecordsByOpenHouse('visitors')?.get(openHouse.id);
  const visitorText = visitors && formatCount(visitors.length, 'visitor').replace(' ', NO_BREAK_SPACE);
  const details = joinDetails(formatSchedule(openHouse, now), visitorText);
  const button = <StartKioskButton openHouse={openHouse} />;

  return (
    <Card isFlush>
      <Pressable
        role="button"
        aria-label={`${street}, ${details}, live`}
        onPress={() => navigation.navigate('OpenHouseDetail', { openHouseId: openHouse.id })}
        style={({ pressed }) => pressed && common.dimmed}
      >
        <PhotoImage photo={cover} style={isTablet ? styles.tabletPhoto : styles.photo}>
          <View style={[common.wrap, styles.inset]}>
            <OpenHouseBadge status="live" />
            {openHouse.syncState && <OpenHouseBadge syncState={openHouse.syncState} />}
          </View>
          <PhotoScrim>
            <AppText variant="figure" color="onPhoto" numberOfLines={2}>
              {street}
            </AppText>
            <AppText color="onPhotoSecondary">{details}</AppText>
          </PhotoScrim>
        </PhotoImage>
      </Pressable>
      <View style={styles.inset}>{isTourTarget ? <TourTarget name="startKiosk">{button}</TourTarget> : button}</View>
    </Card>
  );
});

const styles = StyleSheet.create({
  photo: { minHeight: 200 },
  tabletPhoto: { minHeight: 300 },
  inset: { padding: SPACING.md },
});
