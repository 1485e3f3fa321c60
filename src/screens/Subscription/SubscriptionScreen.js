import { View } from 'react-native';

import CancellationCard from './CancellationCard';
import FreeUsageCard from './FreeUsageCard';
import PlanComparison from './PlanComparison';
import PurchaseNotice from './PurchaseNotice';
import ReceiptList from './ReceiptList';
import RestoreButton from './RestoreButton';
import StorePlans from './StorePlans';
import UpgradeCard from './UpgradeCard';
import AppText from '../../components/ui/AppText';
import BrandCard from '../../components/ui/BrandCard';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';
import ScreenScrollView from '../../components/ui/ScreenScrollView';
import { useAgent } from '../../hooks/useAgent';
import { usePurchases } from '../../hooks/useBilling';
import useNow from '../../hooks/useNow';
import { describeExpiry, getProductName, MONTHLY_PRODUCT_ID } from '../../lib/billing';
import { isPremium } from '../../lib/plan';
import { getDeviceTimeZone } from '../../lib/time';
import common from '../../styles/common';

export default function SubscriptionScreen({ navigation }) {
  const agent = useAgent();
  const now = useNow();
  const purchases = usePurchases();
  const hasPremium = isPremium(agent, now);
  const productId = hasPremium ? agent.subscriptionProductId : undefined;
  const premiumName = productId ? `Premium ${getProductName(productId)}` : 'Premium';

  return (
    <Screen>
      <Header title="Subscription" />
      <ScreenScrollView>
        <BrandCard>
          <AppText variant="section" color="highlight">
            Your plan
          </AppText>
          <AppText variant="title" color="onPhoto">
            {hasPremium ? premiumName : 'Free'}
          </AppText>
          <AppText color="onPhotoSecondary">
            {describeExpiry(agent, getDeviceTimeZone(), now) ?? 'No card needed, no time limit'}
          </AppText>
          {hasPremium && !productId && (
            <AppText color="onPhotoSecondary">Given to you by Doorbook. Nothing to pay or cancel.</AppText>
          )}
        </BrandCard>
        {!hasPremium && <FreeUsageCard />}
        {!productId && <PlanComparison />}
        <StorePlans>
          {(plans) => (
            <View style={common.stack}>
              <PurchaseNotice purchases={purchases} />
              {!hasPremium && <Button label="Get Premium" onPress={() => navigation.navigate('Paywall')} />}
              {productId === MONTHLY_PRODUCT_ID && <UpgradeCard plan={plans.annual} purchases={purchases} />}
              <RestoreButton purchases={purchases} />
            </View>
          )}
        </StorePlans>
        <ReceiptList />
        {productId ? <CancellationCard /> : null}
      </ScreenScrollView>
    </Screen>
  );
}
