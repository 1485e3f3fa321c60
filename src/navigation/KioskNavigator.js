import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import navigationRef from './navigationRef';
import RouteStack from './RouteStack';
import ErrorBoundary from '../components/ErrorBoundary';
import Button from '../components/ui/Button';
import { useAgent } from '../hooks/useAgent';
import useBackHandler from '../hooks/useBackHandler';
import { usePurchaseResend } from '../hooks/usePurchaseQueue';
import { cachePinHash } from '../redux/actions/kioskActions';
import KioskExitScreen from '../screens/Kiosk/KioskExitScreen';
import KioskFormScreen from '../screens/Kiosk/KioskFormScreen';
import KioskProvider from '../screens/Kiosk/KioskProvider';
import KioskQrCodeScreen from '../screens/Kiosk/KioskQrCodeScreen';
import KioskSlideshowScreen from '../screens/Kiosk/KioskSlideshowScreen';

const ROUTES = {
  KioskForm: KioskFormScreen,
  KioskSlideshow: KioskSlideshowScreen,
  KioskQrCode: KioskQrCodeScreen,
  KioskExit: KioskExitScreen,
};
const INITIAL_ROUTE_NAMES = { form: 'KioskForm', slideshow: 'KioskSlideshow', qrCode: 'KioskQrCode' };

/** On the first route, Android's back button would leave the app. */
function goBackWithinKiosk() {
  if (navigationRef.canGoBack()) navigationRef.goBack();
}

/** A screen that fails on every render must still lead to the PIN, or the agent could never leave. */
function renderScreenLayout({ navigation, children }) {
  const exitButton = (
    <Button variant="text" icon="lock-closed" label="Exit kiosk" onPress={() => navigation.navigate('KioskExit')} />
  );
  return <ErrorBoundary recoveryAction={exitButton}>{children}</ErrorBoundary>;
}

/** The only routes that exist while visitors hold the device. */
export default function KioskNavigator() {
  const dispatch = useDispatch();
  const lock = useSelector((state) => state.kiosk.lock);
  const { kioskPinHash } = useAgent();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useBackHandler(goBackWithinKiosk);
  usePurchaseResend();

  useEffect(() => {
    if (kioskPinHash) dispatch(cachePinHash(kioskPinHash));
  }, [dispatch, kioskPinHash]);

  return (
    <KioskProvider lock={lock}>
      <StatusBar hidden />
      <RouteStack routes={ROUTES} initialRouteName={INITIAL_ROUTE_NAMES[lock.mode]} screenLayout={renderScreenLayout} />
    </KioskProvider>
  );
}
