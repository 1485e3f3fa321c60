import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import useDiscardPrompt from '../../hooks/useDiscardPrompt';
import { useListingPhotos } from '../../hooks/useListingPhotos';
import useWrite from '../../hooks/useWrite';
import { generateId } from '../../lib/ids';
import { buildListingWrites, createDraft, hasPhotoChanges, listDraftPhotos } from '../../lib/listingDraft';
import { formatListingFields } from '../../lib/listingForm';

/** The editor's state, stored at each change. `listing` is undefined for a new one. */
export default function useListingDraft(listing, { restoredDraft, storeDraft, deleteDraft }) {
  const write = useWrite();
  const [draft, setDraft] = useState(() => restoredDraft ?? createDraft(listing?.id ?? generateId()));
  const isClosing = useRef(false);
  const savedPhotos = useListingPhotos(listing?.id);
  const savedFields = formatListingFields(listing);
  const photos = useMemo(() => listDraftPhotos(draft, savedPhotos), [draft, savedPhotos]);
  const hasChanges =
    hasPhotoChanges(photos, savedPhotos) ||
    Object.entries(draft.fields).some(([name, text]) => text !== savedFields[name]);

  const allowLeave = useDiscardPrompt(hasChanges, () => {
    isClosing.current = true;
    deleteDraft();
  });

  useEffect(() => {
    if (isClosing.current) return;
    if (hasChanges) storeDraft(draft);
    else deleteDraft();
  }, [deleteDraft, draft, hasChanges, storeDraft]);

  /** Applies `edit`, a photo function of lib/listingDraft.js, with its remaining arguments. */
  const editPhotos = useCallback(
    (edit, ...args) => setDraft((current) => edit(current, listDraftPhotos(current, savedPhotos), ...args)),
    [savedPhotos],
  );

  return {
    listingId: draft.listingId,
    fields: { ...savedFields, ...draft.fields },
    photos,
    editPhotos,

    setField: (name, text) => setDraft((current) => ({ ...current, fields: { ...current.fields, [name]: text } })),

    /** Resolves to whether this call saved the draft. */
    async saveDraft(values) {
      if (isClosing.current) return false;
      isClosing.current = true;
      const isSaved = await write(...buildListingWrites(draft, savedPhotos, values));
      isClosing.current = isSaved;
      if (!isSaved) return false;
      await deleteDraft();
      allowLeave();
      return true;
    },
  };
}
