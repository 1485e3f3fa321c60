import { useSyncExternalStore } from 'react';

import { useServices } from './useRuntime';
import { getPhotoUrl } from '../lib/photo';

/** Returns the device's copy of `photo` when it has one, else the address of `size`: thumbnail, medium or large. */
export default function usePhotoUri(photo, size) {
  const { apiUrl, fileStore } = useServices();
  const localUri = useSyncExternalStore(fileStore.subscribe, () => photo && fileStore.getPhotoUri(photo.id));
  return localUri ?? getPhotoUrl(photo, size, apiUrl);
}
