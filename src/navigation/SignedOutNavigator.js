import RouteStack from './RouteStack';
import WelcomeScreen from '../screens/Auth/WelcomeScreen';

const ROUTES = { Welcome: WelcomeScreen };

export default function SignedOutNavigator() {
  return <RouteStack routes={ROUTES} />;
}
