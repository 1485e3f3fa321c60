import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import ActionSheet from '../../components/ui/ActionSheet';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import FieldError from '../../components/ui/FieldError';
import IconTile from '../../components/ui/IconTile';
import { MAX_PHOTO_COUNT } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import usePickPhotos from '../../hooks/usePickPhotos';
import common from '../../styles/common';

export default function AddPhotosButton({ photoCount, error, isPicking, onPickingChange, onAdd }) {
  const pickPhotos = usePickPhotos();
  const [isOpen, setIsOpen] = useState(false);
  const limit = MAX_PHOTO_COUNT - photoCount;

  async function addPhotos(source) {
    onPickingChange(true);
    const photos = await pickPhotos({ source, limit });
    onPickingChange(false);
    if (photos.length > 0) onAdd(photos);
  }

  if (limit <= 0) {
    return (
      <AppText variant="secondary" style={common.centerText}>
        A listing can have up to {MAX_PHOTO_COUNT} photos. Remove one to add another.
      </AppText>
    );
  }
  return (
    <View style={styles.container}>
      {photoCount === 0 && (
        <View style={[common.row, styles.introduction]}>
          <IconTile icon="images-outline" size={48} />
          <AppText variant="secondary" style={common.grow}>
            Photos appear on the sign-in screen, in the slideshow and on the property page.
          </AppText>
        </View>
      )}
      <Button
        label={isPicking ? 'Adding photos…' : 'Add photos'}
        icon="images-outline"
        variant="tinted"
        isBusy={isPicking}
        onPress={() => setIsOpen(true)}
      />
      <FieldError message={error} />
      <ActionSheet
        title="Add photos"
        subtitle={photoCount === 0 ? `Up to ${limit}` : `Up to ${limit} more`}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          { icon: 'images-outline', label: 'Choose from library', onPress: () => addPhotos('library') },
          { icon: 'camera-outline', label: 'Take a photo', onPress: () => addPhotos('camera') },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  introduction: { marginBottom: SPACING.xs },
});
