import { useMemo } from 'react';

import { useServices } from './useRuntime';

/** Returns the device's copy of `photo` when it has one, else the address of `size`: thumbnail, medium or large. */
export default function usePhotoUri(photo, size) {
  const { apiUrl, fileStore } = useServices();
  const { id, storagePath } = photo ?? {};

  return useMemo(() => {
    const localUri = id && fileStore.getPhotoUri(id);
    return localUri ?? (storagePath && `${apiUrl}/media/${storagePath.replace('large.jpg', `${size}.jpg`)}`);
  }, [apiUrl, fileStore, id, size, storagePath]);
}
