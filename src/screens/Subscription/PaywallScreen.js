import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import PlanComparison from './PlanComparison';
import PlanOption from './PlanOption';
import PurchaseNotice from './PurchaseNotice';
import RestoreButton from './RestoreButton';
import StorePlans from './StorePlans';
import AppText from '../../components/ui/AppText';
import BrandCard from '../../components/ui/BrandCard';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
import Icon from '../../components/ui/Icon';
import Screen from '../../components/ui/Screen';
import ScreenScrollView from '../../components/ui/ScreenScrollView';
import { FREE_OPEN_HOUSE_LIMIT, FREE_VISITOR_LIMIT } from '../../constants/limits';
import { useIsPremium } from '../../hooks/useAgent';
import { usePurchases } from '../../hooks/useBilling';
import useFeedback from '../../hooks/useFeedback';
import common from '../../styles/common';

const DEFAULT_PITCH = { headline: 'Host without limits, and never forget a follow-up' };
const PITCHES_BY_REASON = {
  openHouseLimit: {
    ...DEFAULT_PITCH,
    limit: `You’ve used ${FREE_OPEN_HOUSE_LIMIT} of ${FREE_OPEN_HOUSE_LIMIT} free open houses`,
  },
  lockedVisitors: {
    headline: 'Every visitor is saved. Unlock them all',
    limit: `Free shows the first ${FREE_VISITOR_LIMIT} visitors`,
  },
  followUp: { headline: 'Thank every visitor while you drive home', limit: 'Follow-up emails need Premium' },
  crm: { headline: 'New leads reach your CRM in seconds', limit: 'Sending to a CRM needs Premium' },
};

/** Closes as soon as the agent has Premium, which returns them to the interrupted task. */
export default function PaywallScreen({ navigation, route }) {
  const { headline, limit } = PITCHES_BY_REASON[route.params?.reason] ?? DEFAULT_PITCH;
  const { showToast } = useFeedback();
  const purchases = usePurchases();
  const isPremium = useIsPremium();
  const isFocused = useIsFocused();
  const [period, setPeriod] = useState('annual');

  useEffect(() => {
    if (!isPremium || !isFocused) return;
    showToast('Welcome to Premium');
    navigation.goBack();
  }, [isFocused, isPremium, navigation, showToast]);

  return (
    <Screen>
      <Header variant="close" title="Doorbook Premium" subtitle={limit} />
      <ScreenScrollView>
        <BrandCard style={common.stack}>
          <Icon name="sparkles" size={30} color="highlight" />
          <AppText variant="figure" color="onPhoto">
            {headline}
          </AppText>
        </BrandCard>
        <PlanComparison />
        <StorePlans>
          {(plans) => (
            <>
              <View role="radiogroup" aria-label="Plan" style={common.stack}>
                {Object.entries(plans).map(([planPeriod, plan]) => (
                  <PlanOption
                    key={planPeriod}
                    plan={plan}
                    isSelected={planPeriod === period}
                    disabled={purchases.runningName !== null}
                    onPress={() => setPeriod(planPeriod)}
                  />
                ))}
              </View>
              <PurchaseNotice purchases={purchases} />
              <Button
                label={`Continue with ${plans[period].name}`}
                isBusy={purchases.runningName === 'purchase'}
                disabled={!purchases.canPurchase}
                onPress={() => purchases.purchasePlan(plans[period].productId)}
              />
              <RestoreButton purchases={purchases} />
              <AppText variant="secondary" style={common.centerText}>
                Renews until you cancel in your store account.
              </AppText>
            </>
          )}
        </StorePlans>
      </ScreenScrollView>
    </Screen>
  );
}
