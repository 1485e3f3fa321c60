import { useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';

import QuestionRow from './QuestionRow';
import QuestionSetActions from './QuestionSetActions';
import QuestionSheet from './QuestionSheet';
import MissingRecordScreen from '../../components/MissingRecordScreen';
import ReorderableList from '../../components/ReorderableList';
import ActionSheet from '../../components/ui/ActionSheet';
import AppText from '../../components/ui/AppText';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import FieldError from '../../components/ui/FieldError';
import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';
import SectionLabel from '../../components/ui/SectionLabel';
import TextField from '../../components/ui/TextField';
import { MAX_QUESTION_COUNT } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import useRecordEditor from '../../hooks/useRecordEditor';
import { moveItem } from '../../lib/arrays';
import { generateId } from '../../lib/ids';
import { upsertQuestion, validateQuestionSet } from '../../lib/questionSet';
import common from '../../styles/common';

const EDITOR_OPTIONS = {
  collection: 'questionSets',
  idField: 'questionSetId',
  putType: 'putQuestionSet',
  deleteType: 'deleteQuestionSet',
  buildDraft: (questionSet) => ({ name: questionSet?.name ?? '', questions: questionSet?.questions ?? [] }),
};
const DELETION_TEXT = {
  title: 'Delete this question set?',
  usageMessage: 'These open houses will ask for contact details only:',
  retentionMessage: 'Answers that visitors already gave are kept.',
  successMessage: 'Question set deleted',
};

const buildEmptyQuestion = () => ({ id: generateId(), type: 'yes_no', label: '', options: [], required: false });

export default function QuestionSetEditorScreen() {
  const editor = useRecordEditor(EDITOR_OPTIONS);
  const { draft, errors, changeDraft, initialRecord } = editor;
  const { questions } = draft;
  const listRef = useRef(null);
  // A sheet keeps its content while it slides out. `key` resets its form at each opening.
  const [sheet, setSheet] = useState({ key: 0 });

  function openSheet(name, question) {
    Keyboard.dismiss();
    setSheet(({ key }) => ({ name, question, key: key + 1 }));
  }
  const closeSheet = () => setSheet((current) => ({ ...current, name: undefined }));

  const moveQuestion = (fromIndex, toIndex) => changeDraft({ questions: moveItem(questions, fromIndex, toIndex) });

  /** Returns the handler that moves `question` by `offset`, or undefined when that would leave the list. */
  function getMoveHandler(question, offset) {
    const index = questions.indexOf(question);
    if (!questions[index + offset]) return undefined;
    return () => {
      moveQuestion(index, index + offset);
      AccessibilityInfo.announceForAccessibility(`Moved to position ${index + offset + 1} of ${questions.length}`);
    };
  }

  function listMenuActions(question) {
    const removeQuestion = () => changeDraft({ questions: questions.filter(({ id }) => id !== question.id) });
    return [
      { icon: 'create-outline', label: 'Edit', onPress: () => openSheet('editor', question) },
      { icon: 'arrow-up', label: 'Move up', onPress: getMoveHandler(question, -1) },
      { icon: 'arrow-down', label: 'Move down', onPress: getMoveHandler(question, 1) },
      {
        icon: 'trash-outline',
        label: 'Remove',
        description: 'Answers already given are kept',
        tone: 'danger',
        onPress: removeQuestion,
      },
    ].filter((action) => action.onPress);
  }

  function saveQuestionSet() {
    const result = validateQuestionSet(draft);
    if (result.values) return editor.saveRecord(result.values, 'Question set saved');
    editor.setErrors(result.errors);
    return listRef.current.scrollToOffset({ offset: 0 });
  }

  if (editor.isMissing) return <MissingRecordScreen noun="question set" />;

  const header = (
    <View style={[common.stack, styles.header]}>
      {editor.isDeletedElsewhere && (
        <Banner tone="warning" message="This set was deleted on another device. Save to keep it as a new one." />
      )}
      <Card>
        <TextField
          label="Set name"
          placeholder="Weekend buyers"
          hint="Only you see this name."
          value={draft.name}
          error={errors.name}
          onChangeText={(name) => changeDraft({ name })}
          returnKeyType="done"
        />
      </Card>
      <SectionLabel
        label={`Questions · ${questions.length} of ${MAX_QUESTION_COUNT}`}
        note={questions.length > 1 && 'Drag to reorder'}
      />
      {questions.length === 0 && (
        <AppText color="textSecondary">
          The form already asks for a name, email and phone. Add what else you’d like to know.
        </AppText>
      )}
      <FieldError message={errors.questions} />
    </View>
  );

  return (
    <Screen>
      <Header
        variant="close"
        title={initialRecord ? 'Edit question set' : 'New question set'}
        subtitle={initialRecord?.name}
      >
        <Button label="Save" variant="tinted" onPress={saveQuestionSet} />
      </Header>
      <ReorderableList
        ref={listRef}
        data={questions}
        renderItem={({ item, drag, isActive }) => (
          <QuestionRow
            question={item}
            isDragging={isActive}
            onDrag={drag}
            onMoveUp={getMoveHandler(item, -1)}
            onMoveDown={getMoveHandler(item, 1)}
            onEdit={() => openSheet('editor', item)}
            onOpenMenu={() => openSheet('menu', item)}
          />
        )}
        onMove={moveQuestion}
        initialNumToRender={MAX_QUESTION_COUNT}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={header}
        ListFooterComponent={
          <QuestionSetActions
            draft={draft}
            onChange={changeDraft}
            onAddQuestion={() => openSheet('editor', buildEmptyQuestion())}
            onDelete={initialRecord && (() => editor.deleteRecord(DELETION_TEXT))}
          />
        }
      />
      <ActionSheet
        isVisible={sheet.name === 'menu'}
        title={sheet.question?.label}
        actions={listMenuActions(sheet.question)}
        onClose={closeSheet}
      />
      {sheet.question && (
        <QuestionSheet
          key={sheet.key}
          isVisible={sheet.name === 'editor'}
          question={sheet.question}
          otherQuestions={questions.filter(({ id }) => id !== sheet.question.id)}
          onSubmit={(question) => changeDraft({ questions: upsertQuestion(questions, question) })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
});
