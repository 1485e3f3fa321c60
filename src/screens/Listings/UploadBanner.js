import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import ProgressBar from '../../components/ui/ProgressBar';
import { usePhotoUploads, useRetryUploads, useUploadProgress } from '../../hooks/usePhotoUploads';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { describeError } from '../../lib/errorMessages';
import { formatCount } from '../../lib/text';

/** Says what becomes of the listing's photos that are not on the server yet. */
export default function UploadBanner({ listingId, photoCount }) {
  const uploads = usePhotoUploads(listingId);
  const retryUploads = useRetryUploads();
  const isOnline = useIsOnline();
  const pendingUploads = uploads.filter(({ state }) => state === 'pending');
  const fraction = useUploadProgress(pendingUploads[0]?.recordId) ?? 0;

  if (uploads.length === 0) return null;
  if (pendingUploads.length === 0) {
    const message = `${formatCount(uploads.length, 'photo')} didn’t upload. ${describeError(uploads[0].error)}`;
    return (
      <Banner tone="danger" message={message}>
        <Button label="Retry" icon="refresh" variant="plain" onPress={() => retryUploads(uploads)} />
      </Banner>
    );
  }

  const count = formatCount(pendingUploads.length, 'photo');
  if (!isOnline) {
    const message = `Saved on this device. ${count} will upload when you’re back online.`;
    return <Banner tone="warning" icon="cloud-offline-outline" message={message} />;
  }
  return (
    <Banner icon="cloud-upload-outline" message={`Uploading ${count}…`}>
      <ProgressBar label="Upload progress" fraction={(photoCount - pendingUploads.length + fraction) / photoCount} />
    </Banner>
  );
}
