import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { MAX_LONG_TEXT_LENGTH } from '../../constants/limits';
import useWrite from '../../hooks/useWrite';
import { STORAGE_FAILURE_MESSAGE } from '../../lib/errorMessages';
import { checkText, cleanMultiline } from '../../lib/text';

const SAVE_DELAY_MS = 1_000;

const checkNotes = (text) => checkText(cleanMultiline(text), { maxLength: MAX_LONG_TEXT_LENGTH });

/**
 * Saves the visitor's notes after a pause in typing, on blur, on unmount and when the app leaves the foreground.
 * From the first keystroke until a blur, the draft hides the stored notes, so a sync never replaces it.
 */
export default function useNotesDraft(visitor) {
  const write = useWrite();
  const [draft, setDraft] = useState(null);
  const [savedDraft, setSavedDraft] = useState(null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const unsavedText = useRef(null);

  /** Resolves to whether everything that was typed is stored. */
  async function saveNotes() {
    const text = unsavedText.current;
    if (text === null) return true;
    if (checkNotes(text)) return false;
    unsavedText.current = null;
    const isSaved = await write({
      type: 'patchVisitor',
      recordId: visitor.id,
      body: { notes: cleanMultiline(text) || null },
    });
    if (isSaved) setSavedDraft(text);
    else unsavedText.current ??= text;
    setHasSaveFailed(!isSaved);
    return isSaved;
  }

  const saveLatestNotes = useEffectEvent(saveNotes);

  useEffect(() => {
    if (draft === null) return undefined;
    const timer = setTimeout(() => saveLatestNotes(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state !== 'active' && saveLatestNotes());
    return () => {
      subscription.remove();
      saveLatestNotes();
    };
  }, []);

  return {
    text: draft ?? visitor.notes ?? '',
    error: (draft && checkNotes(draft)) || (hasSaveFailed ? STORAGE_FAILURE_MESSAGE : undefined),
    isSaved: savedDraft !== null && (draft === null || draft === savedDraft),
    saveNotes,
    changeText(text) {
      unsavedText.current = text;
      setDraft(text);
    },
    async finishEditing() {
      if ((await saveNotes()) && unsavedText.current === null) setDraft(null);
    },
  };
}
