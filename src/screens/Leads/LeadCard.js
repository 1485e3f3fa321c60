import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import NewBadge from './NewBadge';
import RatingStars from './RatingStars';
import AppText from '../../components/ui/AppText';
import Avatar from '../../components/ui/Avatar';
import Badge from '../../components/ui/Badge';
import Card from '../../components/ui/Card';
import IconTile from '../../components/ui/IconTile';
import { SPACING } from '../../constants/theme';
import { getLeadBadge, getLeadSummary } from '../../lib/leadSummary';
import { formatCount } from '../../lib/text';
import { formatTime } from '../../lib/time';
import common from '../../styles/common';

// Rows are compared by value, because the overlay builds a pending visitor anew after every change.
export default memo(
  LeadCard,
  (previous, next) => previous.variant === next.variant && shallowEqual(previous.row, next.row),
);

/** `row` is from useLeadRows. `variant` is `all` (names the open house) or `openHouse` (shows answers). */
function LeadCard({ row, variant = 'all' }) {
  const navigation = useNavigation();
  const summary = getLeadSummary(row, variant);
  const badge = getLeadBadge(row, variant);
  const time = formatTime(row.time, row.timeZone);
  const label = [row.name, summary, time, row.rating > 0 && formatCount(row.rating, 'star'), badge?.label];
  const summaryText = (
    <AppText variant="secondary" numberOfLines={1}>
      {summary}
    </AppText>
  );

  function openLead() {
    if (row.isLocked) navigation.navigate('Paywall', { reason: 'lockedVisitors' });
    else navigation.navigate('LeadDetail', { visitorId: row.id });
  }

  return (
    <Card aria-label={label.filter(Boolean).join(', ')} onPress={openLead} style={common.row}>
      {row.isLocked ? <IconTile icon="lock-closed" tone="neutral" size={44} isRound /> : <Avatar name={row.name} />}
      <View style={styles.lines}>
        <View style={common.compactRow}>
          <AppText variant="strong" numberOfLines={1} style={common.grow}>
            {row.name}
          </AppText>
          <AppText variant="secondary">{time}</AppText>
        </View>
        {row.rating > 0 && summaryText}
        <View style={styles.footer}>
          <View style={styles.footerStart}>{row.rating > 0 ? <RatingStars rating={row.rating} /> : summaryText}</View>
          {badge ? <Badge {...badge} /> : variant === 'openHouse' && <NewBadge time={row.time} />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, minWidth: 0, gap: 2 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, rowGap: SPACING.xs },
  // The badge wraps to its own line when less than this width is left beside it.
  footerStart: { flexGrow: 1, flexShrink: 1, flexBasis: 72, minWidth: 0 },
});
