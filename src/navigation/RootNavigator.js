import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import AgentNavigator from './AgentNavigator';
import KioskNavigator from './KioskNavigator';
import navigationRef from './navigationRef';
import SignedOutNavigator from './SignedOutNavigator';
import FeedbackProvider from '../components/ui/FeedbackProvider';
import useReconnect from '../hooks/useReconnect';
import { useTheme } from '../styles/useTheme';

const NAVIGATORS = { kiosk: KioskNavigator, agent: AgentNavigator, signedOut: SignedOutNavigator };

/** The kiosk lock outranks an expired session: visitors keep signing in until the agent exits. */
function selectRouteSet({ kiosk, session }) {
  if (kiosk.lock && session.agentId) return 'kiosk';
  return session.agentId && !session.isExpired ? 'agent' : 'signedOut';
}

/** Returns the navigation state in which the agent finds the open house whose kiosk they have just left. */
function useKioskExitState(routeSet) {
  const lockedOpenHouseId = useSelector((state) => state.kiosk.lock?.openHouseId);
  const [openHouseId, setOpenHouseId] = useState(lockedOpenHouseId);
  if (routeSet !== 'agent' && openHouseId !== lockedOpenHouseId) setOpenHouseId(lockedOpenHouseId);

  if (routeSet !== 'agent' || !openHouseId) return undefined;
  return {
    routes: [
      { name: 'Tabs', params: { screen: 'OpenHouses' } },
      { name: 'OpenHouseDetail', params: { openHouseId } },
    ],
  };
}

/** Mounts one route set. The key drops the previous one's history, toasts and dialogs, so a visitor sees none. */
export default function RootNavigator() {
  const routeSet = useSelector(selectRouteSet);
  const { isDark, colors } = useTheme();
  const Navigator = NAVIGATORS[routeSet];
  const initialState = useKioskExitState(routeSet);
  useReconnect();

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.backgroundGradient[0], card: colors.surface },
    };
  }, [colors, isDark]);

  return (
    <FeedbackProvider key={routeSet}>
      <NavigationContainer ref={navigationRef} theme={navigationTheme} initialState={initialState}>
        <Navigator />
      </NavigationContainer>
    </FeedbackProvider>
  );
}
