import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import useFeedback from './useFeedback';
import { useSyncEngine } from './useRuntime';
import { useSyncStatus } from './useSyncStatus';
import { STORAGE_FAILURE_MESSAGE } from '../lib/errorMessages';
import { getUploadProgressKey } from '../sync/collections';
import { isPhotoUpload } from '../sync/mutationTypes';

/** Returns the listing's photo uploads that are pending or have failed, in the order of the queue. */
export function usePhotoUploads(listingId) {
  const mutations = useSyncStatus((status) => status.mutations);
  return useMemo(
    () => mutations.filter((mutation) => isPhotoUpload(mutation) && mutation.body.listingId === listingId),
    [listingId, mutations],
  );
}

/** Returns the fraction sent of a photo that is uploading now, else undefined. */
export function useUploadProgress(photoId) {
  return useQuery({ queryKey: getUploadProgressKey(photoId), queryFn: skipToken }).data ?? undefined;
}

/** Returns `retryUploads(uploads)`. */
export function useRetryUploads() {
  const engine = useSyncEngine();
  const { showToast } = useFeedback();

  return (uploads) =>
    Promise.all(uploads.map(({ id }) => engine.retryMutation(id))).catch(() =>
      showToast(STORAGE_FAILURE_MESSAGE, 'danger'),
    );
}
