import { useCallback, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import AddPhotosButton from './AddPhotosButton';
import ListingFields from './ListingFields';
import PhotoRow from './PhotoRow';
import useListingDraft from './useListingDraft';
import ReorderableList from '../../components/ReorderableList';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';
import SectionLabel from '../../components/ui/SectionLabel';
import { MAX_PHOTO_COUNT } from '../../constants/limits';
import { RADIUS, SPACING } from '../../constants/theme';
import useFeedback from '../../hooks/useFeedback';
import { usePhotoUploads } from '../../hooks/usePhotoUploads';
import { getStreet } from '../../lib/listing';
import { addPhotos, movePhoto, removePhoto, setCoverPhoto } from '../../lib/listingDraft';
import { validateListing } from '../../lib/listingForm';
import common from '../../styles/common';
import { useThemedStyles } from '../../styles/useTheme';

// Room above a field's input for its label.
const LABEL_CLEARANCE = 48;

/** The form is the footer of the photo list. */
export default function ListingEditor({ listing, draftStorage, onSaved }) {
  const styles = useThemedStyles(createStyles);
  const { showToast } = useFeedback();
  const { listingId, fields, photos, setField, editPhotos, saveDraft } = useListingDraft(listing, draftStorage);
  const uploads = usePhotoUploads(listingId);
  const [errors, setErrors] = useState({});
  const [isPicking, setIsPicking] = useState(false);
  const listRef = useRef(null);
  const fieldsRef = useRef(null);

  const clearError = (name) => setErrors((current) => ({ ...current, [name]: undefined }));

  /** Scrolls the field to the top, because the system leaves its error message under the keyboard. */
  function revealField(name) {
    const input = fieldsRef.current.getInput(name);
    input.measureLayout(listRef.current.getScrollResponder().getInnerViewRef(), (_, top) =>
      listRef.current.scrollToOffset({ offset: top - LABEL_CLEARANCE, animated: false }),
    );
    input.focus();
  }

  async function saveListing() {
    const { values, errors: newErrors } = validateListing(fields, photos);
    const [invalidName] = Object.keys(newErrors);
    setErrors(newErrors);
    if (invalidName === 'photos') listRef.current.scrollToOffset({ offset: 0 });
    else if (invalidName) revealField(invalidName);
    else if (await saveDraft(values)) {
      showToast('Listing saved');
      onSaved(listingId);
    }
  }

  // Stable while the agent types, so that a keystroke renders no photo row.
  const renderPhoto = useCallback(
    ({ item: photo, drag, isActive }) => (
      <PhotoRow
        photo={photo}
        photoCount={photos.length}
        upload={uploads.find(({ recordId }) => recordId === photo.id)}
        isDragged={isActive}
        onDrag={drag}
        onMove={(toIndex) => editPhotos(movePhoto, photo.position, toIndex)}
        onSetCover={() => editPhotos(setCoverPhoto, photo.id)}
        onRemove={() => editPhotos(removePhoto, photo.id)}
      />
    ),
    [editPhotos, photos.length, uploads],
  );

  const header = (
    <View style={common.stack}>
      {draftStorage.restoredDraft ? <Banner icon="time-outline" message="We kept your unsaved changes." /> : null}
      <SectionLabel
        label={`Photos · ${photos.length} of ${MAX_PHOTO_COUNT}`}
        note={photos.length > 1 && 'Drag to reorder'}
      />
      <View style={[styles.cardEdge, styles.cardTop]} />
    </View>
  );
  const footer = (
    <View style={common.stack}>
      <View style={[styles.cardEdge, styles.cardBottom]}>
        <AddPhotosButton
          photoCount={photos.length}
          error={photos.length === 0 ? errors.photos : undefined}
          isPicking={isPicking}
          onPickingChange={setIsPicking}
          onAdd={(pickedPhotos) => editPhotos(addPhotos, pickedPhotos)}
        />
      </View>
      <SectionLabel label="Details" />
      <ListingFields
        ref={fieldsRef}
        fields={fields}
        errors={errors}
        onChange={(name, text) => {
          setField(name, text);
          clearError(name);
        }}
      />
      <Button label="Save listing" disabled={isPicking} onPress={saveListing} />
    </View>
  );

  return (
    <Screen>
      <Header variant="close" title={listing ? 'Edit listing' : 'New listing'} subtitle={listing && getStreet(listing)}>
        <Button label="Save" variant="tinted" disabled={isPicking} onPress={saveListing} />
      </Header>
      {/* Android keeps the focused field visible when the list shrinks; iOS does when its insets change. */}
      <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'android'} style={common.fill}>
        <ReorderableList
          ref={listRef}
          data={photos}
          renderItem={renderPhoto}
          onMove={(fromIndex, toIndex) => editPhotos(movePhoto, fromIndex, toIndex)}
          initialNumToRender={MAX_PHOTO_COUNT}
          ListHeaderComponent={header}
          ListFooterComponent={footer}
          automaticallyAdjustKeyboardInsets
          keyboardDismissMode="interactive"
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    cardEdge: { borderWidth: 1, borderColor: colors.cardOutline, backgroundColor: colors.surface },
    // The rows overlap the lower part, which the corner radius needs.
    cardTop: {
      height: RADIUS.card,
      marginBottom: SPACING.md - RADIUS.card,
      borderBottomWidth: 0,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    cardBottom: {
      padding: SPACING.md,
      paddingTop: SPACING.sm,
      borderTopWidth: 0,
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
    },
  });
