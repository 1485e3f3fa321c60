import RouteStack from './RouteStack';
import KioskFormScreen from '../screens/Kiosk/KioskFormScreen';

const ROUTES = { KioskForm: KioskFormScreen };

export default function KioskNavigator() {
  return <RouteStack routes={ROUTES} />;
}
