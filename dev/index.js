import { getExpoGoProjectConfig, isRunningInExpoGo, registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import App from '../App';
import { createFakeBilling } from './billing.fake';
import { createPreviewServices } from './preview';
import { createDeviceServices } from '../src/services';
import { createBrowserAuthentication } from '../src/services/browserAuthentication';

// Browser tests set previewApiUrl, so that one exported preview serves any port.
const deviceServices = createDeviceServices(globalThis.previewApiUrl ?? process.env.EXPO_PUBLIC_API_URL);
const services = {
  ...deviceServices,
  billing: createFakeBilling(),
  // Expo Go does not own the app's URL scheme.
  ...(isRunningInExpoGo() && {
    browserAuthentication: createBrowserAuthentication(`exp://${getExpoGoProjectConfig().debuggerHost}/--/auth`),
  }),
  ...(Platform.OS === 'web' && createPreviewServices()),
};

// For the debugger's console and the browser tests: doorbookServices.billing.setOutcome('fail').
globalThis.doorbookServices = services;

registerRootComponent(() => <App services={services} />);
