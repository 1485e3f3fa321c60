import { useCallback } from 'react';

import useFeedback from './useFeedback';
import { useServices } from './useRuntime';
import { formatCount } from '../lib/text';

const DENIAL_DIALOGS = {
  library: { title: 'Allow access to your photos', icon: 'images-outline' },
  camera: { title: 'Allow access to the camera', icon: 'camera-outline' },
};

/** Returns `pickPhotos({ source, limit })`, which resolves to the stored photos and tells the user of any failure. */
export default function usePickPhotos() {
  const { photoPicker, system } = useServices();
  const { confirm, showToast } = useFeedback();

  return useCallback(
    async ({ source, limit }) => {
      async function offerSettings() {
        const message = 'Doorbook doesn’t have permission. Turn it on in Settings, then come back and try again.';
        const options = { ...DENIAL_DIALOGS[source], message, confirmLabel: 'Open Settings', cancelLabel: 'Not now' };
        if (await confirm(options)) await system.openSettings();
      }

      try {
        const { status, photos, failedCount } = await photoPicker.pickPhotos({ source, limit });
        if (status === 'denied') await offerSettings();
        if (failedCount > 0) {
          const cause = 'The file may be damaged, or this device may be full.';
          showToast(`${formatCount(failedCount, 'photo')} couldn’t be added. ${cause}`, 'danger');
        }
        return photos;
      } catch (error) {
        console.warn(`Picking photos from the ${source} failed`, error);
        showToast(`Couldn’t get photos from the ${source}. Please try again.`, 'danger');
        return [];
      }
    },
    [confirm, photoPicker, showToast, system],
  );
}
