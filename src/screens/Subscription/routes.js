import PaywallScreen from './PaywallScreen';
import SubscriptionScreen from './SubscriptionScreen';

export default { Paywall: PaywallScreen, Subscription: SubscriptionScreen };
