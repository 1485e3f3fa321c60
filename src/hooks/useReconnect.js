import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from './useRuntime';

/** Resumes syncing at once after a network change or a return to the foreground. */
export default function useReconnect() {
  const { services, sync } = useRuntime();

  useEffect(() => {
    const unsubscribe = services.network.subscribe((isConnected) => {
      if (!isConnected) sync.getEngine()?.setOnline(false);
      // Also after a disconnect: a response in flight reports online again, and only a failing request corrects that.
      sync.getEngine()?.reconnect();
    });
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && sync.getEngine()?.reconnect(),
    );
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [services, sync]);
}
