import { View } from 'react-native';

import AppText from '../../components/ui/AppText';
import Badge from '../../components/ui/Badge';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import common from '../../styles/common';

/** Offers the annual `plan` to a monthly subscriber. `purchases` is the result of usePurchases. */
export default function UpgradeCard({ plan, purchases }) {
  return (
    <Card style={common.stack}>
      <View style={common.row}>
        <View style={common.grow}>
          <AppText variant="header">{`${plan.price} a year`}</AppText>
          <AppText variant="secondary">{plan.description}</AppText>
        </View>
        {plan.savings ? <Badge tone="success" label={plan.savings} /> : null}
      </View>
      <Button
        label="Upgrade to annual"
        isBusy={purchases.runningName === 'purchase'}
        disabled={!purchases.canPurchase}
        onPress={purchases.upgradeToAnnual}
      />
    </Card>
  );
}
