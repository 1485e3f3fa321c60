import { useSelector } from 'react-redux';

import RouteStack from './RouteStack';
import ForgotPasswordScreen from '../screens/Auth/ForgotPasswordScreen';
import LoginScreen from '../screens/Auth/LoginScreen';
import SignUpScreen from '../screens/Auth/SignUpScreen';
import WelcomeScreen from '../screens/Auth/WelcomeScreen';

const ROUTES = {
  Welcome: WelcomeScreen,
  SignUp: SignUpScreen,
  Login: LoginScreen,
  ForgotPassword: ForgotPasswordScreen,
};

export default function SignedOutNavigator() {
  const isExpired = useSelector((state) => state.session.isExpired);
  return <RouteStack routes={ROUTES} initialRouteName={isExpired ? 'Login' : 'Welcome'} />;
}
