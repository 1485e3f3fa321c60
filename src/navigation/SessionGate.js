import Ionicons from '@expo/vector-icons/Ionicons';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import RootNavigator from './RootNavigator';
import { restoreSession } from '../redux/actions/sessionActions';

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the session and the kiosk lock are restored. A failure goes to the ErrorBoundary. */
export default function SessionGate() {
  const dispatch = useDispatch();
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    Promise.all([dispatch(restoreSession()), Ionicons.loadFont()])
      .then(
        () => setOutcome({}),
        (error) => setOutcome({ error }),
      )
      .finally(SplashScreen.hide);
  }, [dispatch]);

  if (outcome?.error) throw outcome.error;
  return outcome && <RootNavigator />;
}
