import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import OpenHouseBadge from './OpenHouseBadge';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import { RADIUS, SPACING } from '../../constants/theme';
import useNow from '../../hooks/useNow';
import { useRecord, useRecordsByOpenHouse } from '../../hooks/useRecords';
import { getStreet } from '../../lib/listing';
import { formatSchedule, getOpenHouseStatus } from '../../lib/openHouse';
import { SYNC_BADGES } from '../../lib/syncBadges';
import { formatCount, formatNumber, joinDetails } from '../../lib/text';
import { formatTimeRange, formatWeekday, getRelativeDayName, MONTH_NAMES, toWallClock } from '../../lib/time';
import common from '../../styles/common';
import { useThemedStyles } from '../../styles/useTheme';

// Below this width, in unscaled points, the badge goes under the text.
const SIDE_BADGE_MIN_WIDTH = 360;

export default memo(function OpenHouseCard({ openHouse }) {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const now = useNow();
  const { width, fontScale } = useWindowDimensions();
  const street = getStreet(useRecord('listings', openHouse.listingId));
  const visitorsByOpenHouse = useRecordsByOpenHouse('visitors');
  const messages = useRecordsByOpenHouse('emailMessages')?.get(openHouse.id) ?? [];

  const status = getOpenHouseStatus(openHouse, now);
  const date = toWallClock(openHouse.startsAt, openHouse.timeZone);
  const details =
    status === 'ended' && visitorsByOpenHouse
      ? describeResults(visitorsByOpenHouse.get(openHouse.id) ?? [], messages, date, openHouse, now)
      : describeHours(openHouse, now);
  const statusText = status === 'ended' ? `ended, ${details}` : status;
  const spokenState = openHouse.syncState ? `${SYNC_BADGES[openHouse.syncState].label}, ${statusText}` : statusText;
  const badge = <OpenHouseBadge status={status} syncState={openHouse.syncState} />;
  const hasSideBadge = width / fontScale >= SIDE_BADGE_MIN_WIDTH;

  return (
    <Card
      aria-label={`${street}, ${formatSchedule(openHouse, now)}, ${spokenState}`}
      onPress={() => navigation.navigate('OpenHouseDetail', { openHouseId: openHouse.id })}
      style={common.row}
    >
      <View style={styles.date}>
        <AppText variant="tab" color="accent">
          {MONTH_NAMES[date.getUTCMonth()].slice(0, 3).toUpperCase()}
        </AppText>
        <AppText variant="header" color="accent">
          {date.getUTCDate()}
        </AppText>
      </View>
      <View style={common.grow}>
        <AppText variant="strong" numberOfLines={2}>
          {street}
        </AppText>
        <AppText variant="secondary">{details}</AppText>
        {!hasSideBadge && <View style={styles.lowerBadge}>{badge}</View>}
      </View>
      {hasSideBadge && badge}
    </Card>
  );
});

function describeHours({ startsAt, endsAt, timeZone }, now) {
  const day = getRelativeDayName(startsAt, timeZone, now) ?? formatWeekday(startsAt, timeZone).slice(0, 3);
  return `${day}, ${formatTimeRange(startsAt, endsAt, timeZone)}`;
}

function describeResults(visitors, messages, date, { timeZone }, now) {
  const openedCount = messages.filter((message) => message.status === 'opened').length;
  const year = date.getUTCFullYear();
  return joinDetails(
    year !== toWallClock(now, timeZone).getUTCFullYear() && year,
    visitors.length > 0 ? formatCount(visitors.length, 'visitor') : 'No visitors',
    openedCount > 0 && `${formatNumber(openedCount)} opened`,
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    date: {
      minWidth: 50,
      minHeight: 54,
      alignItems: 'center',
      justifyContent: 'center',
      padding: SPACING.xs,
      borderRadius: RADIUS.control,
      backgroundColor: colors.tint,
    },
    lowerBadge: { alignSelf: 'flex-start', marginTop: SPACING.xs },
  });
