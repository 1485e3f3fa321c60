import { useState } from 'react';
import { View } from 'react-native';

import AgentAvatar from '../../components/AgentAvatar';
import ActionSheet from '../../components/ui/ActionSheet';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import FieldError from '../../components/ui/FieldError';
import { useAgent } from '../../hooks/useAgent';
import useExclusiveAction from '../../hooks/useExclusiveAction';
import useFeedback from '../../hooks/useFeedback';
import usePickPhotos from '../../hooks/usePickPhotos';
import { useApi, useServices, useSyncEngine } from '../../hooks/useRuntime';
import { describeError } from '../../lib/errorMessages';
import common from '../../styles/common';

const PHOTO_PATH = '/account/photo';

/** The photo changes on the server at once, apart from the profile form's save. */
export default function ProfilePhotoCard() {
  const { photoUrl } = useAgent();
  const api = useApi();
  const engine = useSyncEngine();
  const { fileStore } = useServices();
  const { showToast } = useFeedback();
  const pickPhotos = usePickPhotos();
  const [runningName, runAction] = useExclusiveAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState();

  async function updatePhoto(sendRequest, successMessage) {
    setErrorMessage(undefined);
    try {
      await engine.applyServerRecord('agents', await sendRequest());
      showToast(successMessage);
    } catch (error) {
      setErrorMessage(`Your photo wasn’t changed. ${describeError(error)}`);
    }
  }

  const replacePhoto = (source) =>
    runAction('replace', async () => {
      const [photo] = await pickPhotos({ source, limit: 1 });
      if (!photo) return;
      await updatePhoto(() => api.uploadPhoto(PHOTO_PATH, photo.id), 'Photo updated');
      await fileStore.deletePhoto(photo.id);
    });

  const removePhoto = () =>
    runAction('remove', () => updatePhoto(() => api.request('DELETE', PHOTO_PATH), 'Photo removed'));

  return (
    <Card style={common.stack}>
      <View style={common.row}>
        <AgentAvatar size={72} />
        <Button
          variant="tinted"
          icon="camera-outline"
          label={photoUrl ? 'Change photo' : 'Add a photo'}
          isBusy={runningName !== null}
          onPress={() => setIsSheetOpen(true)}
          style={common.shrink}
        />
      </View>
      <FieldError message={errorMessage} />
      <ActionSheet
        isVisible={isSheetOpen}
        title="Profile photo"
        onClose={() => setIsSheetOpen(false)}
        actions={[
          { icon: 'images-outline', label: 'Choose from library', onPress: () => replacePhoto('library') },
          { icon: 'camera-outline', label: 'Take a photo', onPress: () => replacePhoto('camera') },
          photoUrl && { icon: 'trash-outline', tone: 'danger', label: 'Remove photo', onPress: removePhoto },
        ]}
      />
    </Card>
  );
}
