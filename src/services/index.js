import AsyncStorage from '@react-native-async-storage/async-storage';

import billing from './billing';
import browserAuthentication from './browserAuthentication';
import DateTimePicker from './DateTimePicker';
import fileStore from './fileStore';
import network from './network';
import photoPicker from './photoPicker';
import print from './print';
import secureStorage from './secureStorage';
import share from './share';
import system from './system';

/** Returns the production services. */
export function createDeviceServices(apiUrl) {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    fetch: (url, init) => fetch(url, init),
    getDeviceTime: Date.now,
    storage: AsyncStorage,
    billing,
    browserAuthentication,
    DateTimePicker,
    fileStore,
    network,
    photoPicker,
    print,
    secureStorage,
    share,
    system,
  };
}
