import { Pressable, StyleSheet } from 'react-native';

import AppText from '../../components/ui/AppText';
import Badge from '../../components/ui/Badge';
import ProgressBar from '../../components/ui/ProgressBar';
import { MIN_TARGET_SIZE } from '../../constants/theme';
import { useRetryUploads, useUploadProgress } from '../../hooks/usePhotoUploads';
import common from '../../styles/common';

/** `upload` is the photo's mutation, and `name` how a screen reader refers to the photo. */
export default function PhotoUploadStatus({ upload, name }) {
  const fraction = useUploadProgress(upload.recordId);
  const retryUploads = useRetryUploads();

  if (upload.state === 'failed') {
    return (
      <Pressable
        role="button"
        aria-label={`Retry uploading ${name}`}
        onPress={() => retryUploads([upload])}
        style={({ pressed }) => [styles.retry, pressed && common.pressed]}
      >
        <Badge label="Retry" icon="refresh" tone="danger" />
      </Pressable>
    );
  }
  if (fraction === undefined) return <AppText variant="secondary">Waiting to upload</AppText>;
  return (
    <>
      <AppText variant="secondary">Uploading…</AppText>
      <ProgressBar fraction={fraction} label={`Uploading ${name}`} />
    </>
  );
}

const styles = StyleSheet.create({
  retry: { minHeight: MIN_TARGET_SIZE, alignItems: 'flex-start', justifyContent: 'center' },
});
