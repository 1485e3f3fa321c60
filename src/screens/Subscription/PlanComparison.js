import { StyleSheet, View } from 'react-native';

import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import Icon from '../../components/ui/Icon';
import { FREE_OPEN_HOUSE_LIMIT, FREE_VISITOR_LIMIT } from '../../constants/limits';
import common from '../../styles/common';

// Premium has every feature, and no limit.
const FEATURES = [
  { label: 'Open houses a month', freeLimit: FREE_OPEN_HOUSE_LIMIT },
  { label: 'Visitors at each', freeLimit: FREE_VISITOR_LIMIT },
  { label: 'Automatic follow-up' },
  { label: 'Send leads to your CRM' },
  { label: 'QR code and offline kiosk', isFree: true },
];
const CELL_TEXT_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true };

function describeFeature({ label, freeLimit, isFree }) {
  if (freeLimit) return `${label}: ${freeLimit} on Free, unlimited on Premium`;
  return `${label}: ${isFree ? 'Free and Premium' : 'Premium only'}`;
}

export default function PlanComparison() {
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.row}>
        <View style={common.grow} />
        <View style={styles.freeCell}>
          <AppText variant="section" {...CELL_TEXT_PROPS}>
            Free
          </AppText>
        </View>
        <View style={styles.premiumCell}>
          <AppText variant="section" color="accent" {...CELL_TEXT_PROPS}>
            Premium
          </AppText>
        </View>
      </View>
      {FEATURES.map((feature) => (
        <View key={feature.label} accessible aria-label={describeFeature(feature)} style={styles.row}>
          <AppText style={common.grow}>{feature.label}</AppText>
          <View style={styles.freeCell}>
            {feature.isFree ? (
              <Icon name="checkmark" size={18} color="textSecondary" />
            ) : (
              <AppText color="textSecondary">{feature.freeLimit ?? '–'}</AppText>
            )}
          </View>
          <View style={styles.premiumCell}>
            {feature.freeLimit ? (
              <AppText variant="strong" color="accent" {...CELL_TEXT_PROPS}>
                Unlimited
              </AppText>
            ) : (
              <Icon name="checkmark-circle" color="primary" />
            )}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  freeCell: { width: 52, alignItems: 'center' },
  premiumCell: { width: 84, alignItems: 'center' },
});
