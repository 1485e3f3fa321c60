import { enableScreens } from 'react-native-screens';

import { createFakeBrowserAuthentication } from './browserAuthentication.fake';
import FakeDateTimePicker from './DateTimePicker.fake';
import { createFakeFileStore } from './fileStore.fake';
import { createFakePhotoPicker } from './photoPicker.fake';
import fakePrint from './print.fake';
import fakeSecureStorage from './secureStorage.fake';
import fakeShare from './share.fake';
import fakeSystem from './system.fake';

/** Returns browser fakes of the services that exist only on a phone. */
export function createPreviewServices() {
  enableScreens(true);
  const fileStore = createFakeFileStore();

  return {
    browserAuthentication: createFakeBrowserAuthentication(),
    DateTimePicker: FakeDateTimePicker,
    fileStore,
    photoPicker: createFakePhotoPicker(fileStore),
    print: fakePrint,
    secureStorage: fakeSecureStorage,
    share: fakeShare,
    system: fakeSystem,
  };
}
