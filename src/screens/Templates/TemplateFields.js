import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import Chip from '../../components/ui/Chip';
import TextField from '../../components/ui/TextField';
import { SPACING } from '../../constants/theme';
import { checkPlaceholders } from '../../lib/emailTemplate';
import { insertPlaceholder, PLACEHOLDERS } from '../../lib/placeholders';
import common from '../../styles/common';

const FIELD_LABELS = { subject: 'Subject', body: 'Message' };

/** The template's inputs, with chips that insert a placeholder at the cursor of the last focused one. */
export default function TemplateFields({ draft, errors, onChange }) {
  const subjectInput = useRef(null);
  const bodyInput = useRef(null);
  const selectionsByField = useRef({});
  const [targetField, setTargetField] = useState('body');
  // `selection` is controlled only from an insertion to the next edit or move; otherwise it would fight the keyboard.
  const [insertionCursor, setInsertionCursor] = useState();

  function insertToken(token) {
    const { text, cursorIndex } = insertPlaceholder(draft[targetField], token, selectionsByField.current[targetField]);
    const selection = { start: cursorIndex, end: cursorIndex };
    (targetField === 'subject' ? subjectInput : bodyInput).current.focus();
    selectionsByField.current[targetField] = selection;
    setInsertionCursor({ [targetField]: selection });
    onChange({ [targetField]: text });
  }

  function trackSelection(field, selection) {
    selectionsByField.current[field] = selection;
    setInsertionCursor(undefined);
  }

  const getFieldProps = (field) => ({
    label: FIELD_LABELS[field],
    value: draft[field],
    error: errors[field] ?? checkPlaceholders(draft[field]),
    selection: insertionCursor?.[field],
    onFocus: () => setTargetField(field),
    onChangeText: (text) => {
      setInsertionCursor(undefined);
      onChange({ [field]: text });
    },
  });

  return (
    <Card style={common.stack}>
      <TextField
        label="Template name"
        placeholder="Optional, only you see it"
        value={draft.name}
        error={errors.name}
        onChangeText={(name) => onChange({ name })}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => subjectInput.current.focus()}
      />
      <TextField
        {...getFieldProps('subject')}
        ref={subjectInput}
        placeholder="Thanks for visiting {address}"
        onSelectionChange={({ nativeEvent }) => trackSelection('subject', nativeEvent.selection)}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => bodyInput.current.focus()}
      />
      <View style={styles.placeholders}>
        <AppText variant="secondary">Tap to add to the {FIELD_LABELS[targetField].toLowerCase()}</AppText>
        <View style={common.wrap}>
          {PLACEHOLDERS.map(({ token, label }) => (
            <Chip
              key={token}
              label={label}
              aria-label={`Insert ${label.toLowerCase()}`}
              icon="add"
              isSelected
              onPress={() => insertToken(token)}
              style={styles.chip}
            />
          ))}
        </View>
      </View>
      <TextField
        {...getFieldProps('body')}
        ref={bodyInput}
        placeholder="Hi {first_name},"
        onSelectionChange={({ nativeEvent }) => trackSelection('body', nativeEvent.selection)}
        multiline
        inputStyle={styles.body}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  placeholders: { gap: 6 },
  chip: { paddingLeft: SPACING.sm, paddingRight: SPACING.md },
  body: { minHeight: 240 },
});
