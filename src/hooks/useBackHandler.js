import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's back button call `onBack` and nothing else while the component is mounted. */
export default function useBackHandler(onBack) {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
