import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';

import useNotesDraft from './useNotesDraft';
import SectionLabel from '../../components/ui/SectionLabel';
import TextField from '../../components/ui/TextField';
import { RADIUS, SPACING } from '../../constants/theme';
import useDiscardPrompt from '../../hooks/useDiscardPrompt';
import { useThemedStyles } from '../../styles/useTheme';

/** `ref` gets `saveNotes()`, which stores what is typed without waiting for the delay. */
export default function NotesSection({ visitor, ref }) {
  const styles = useThemedStyles(createStyles);
  const { text, error, isSaved, changeText, finishEditing, saveNotes } = useNotesDraft(visitor);

  useImperativeHandle(ref, () => ({ saveNotes }));
  useDiscardPrompt(Boolean(error));

  return (
    <>
      <SectionLabel label="Notes" note={isSaved ? 'Saved' : undefined} style={styles.label} />
      <TextField
        aria-label="Notes"
        placeholder="What do you want to remember about them?"
        multiline
        value={text}
        error={error}
        onChangeText={changeText}
        onBlur={finishEditing}
        boxStyle={styles.box}
        inputStyle={styles.input}
      />
    </>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    // Tall enough for the note, so that the field stays still when it appears.
    label: { minHeight: SPACING.xxl },
    box: { borderRadius: RADIUS.card, backgroundColor: colors.surface },
    input: { minHeight: 88, maxHeight: 220 },
  });
