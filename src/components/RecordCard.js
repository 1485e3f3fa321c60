import { StyleSheet, View } from 'react-native';

import AppText from './ui/AppText';
import Badge from './ui/Badge';
import Card from './ui/Card';
import Divider from './ui/Divider';
import Icon from './ui/Icon';
import IconTile from './ui/IconTile';
import { SPACING } from '../constants/theme';
import { SYNC_BADGES } from '../lib/syncBadges';
import common from '../styles/common';

/** The row of a question set or an email template. `children` is an excerpt of its content. */
export default function RecordCard({ icon, title, subtitle, syncState, onPress, children }) {
  const badge = SYNC_BADGES[syncState];
  const label = [title, subtitle, badge?.label].filter(Boolean).join(', ');

  return (
    <Card aria-label={label} onPress={onPress} style={styles.card}>
      <View style={common.row}>
        <IconTile icon={icon} size={44} />
        <View style={common.grow}>
          <AppText variant="header" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="secondary">{subtitle}</AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </View>
      <Divider />
      <View style={styles.excerpt}>{children}</View>
      {badge && <Badge {...badge} style={styles.badge} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginBottom: SPACING.md },
  excerpt: { gap: 6 },
  badge: { alignSelf: 'flex-start' },
});
