import RouteStack from './RouteStack';
import TabNavigator from './TabNavigator';
import { usePurchaseResend } from '../hooks/usePurchaseQueue';
import accountRoutes from '../screens/Account/routes';
import kioskSetupRoutes from '../screens/Kiosk/routes';
import leadRoutes from '../screens/Leads/routes';
import listingRoutes from '../screens/Listings/routes';
import openHouseRoutes from '../screens/OpenHouses/routes';
import questionRoutes from '../screens/Questions/routes';
import reportRoutes from '../screens/Reports/routes';
import settingsRoutes from '../screens/Settings/routes';
import subscriptionRoutes from '../screens/Subscription/routes';
import templateRoutes from '../screens/Templates/routes';
import TourProvider from '../screens/Tour/TourProvider';

const ROUTES = {
  Tabs: TabNavigator,
  ...accountRoutes,
  ...kioskSetupRoutes,
  ...leadRoutes,
  ...listingRoutes,
  ...openHouseRoutes,
  ...questionRoutes,
  ...reportRoutes,
  ...settingsRoutes,
  ...subscriptionRoutes,
  ...templateRoutes,
};

export default function AgentNavigator() {
  usePurchaseResend();

  return (
    <TourProvider>
      <RouteStack routes={ROUTES} />
    </TourProvider>
  );
}
