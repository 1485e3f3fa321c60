import { useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import OptionFields from './OptionFields';
import QuestionTypePicker from './QuestionTypePicker';
import Button from '../../components/ui/Button';
import Sheet from '../../components/ui/Sheet';
import SwitchRow from '../../components/ui/SwitchRow';
import TextField from '../../components/ui/TextField';
import useFeedback from '../../hooks/useFeedback';
import { useCollection } from '../../hooks/useRecords';
import {
  BUYER_AGENT_TYPE,
  hasAnswers,
  isBuyerAgentQuestion,
  MIN_OPTION_COUNT,
  QUESTION_TYPES,
  validateQuestion,
} from '../../lib/questionSet';

const NO_ERRORS = { options: [] };
const DISCARD_DIALOG = {
  title: 'Discard this edit?',
  message: 'What you changed in this question will be lost.',
  icon: 'create-outline',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

const buildDraft = (question) => ({
  ...question,
  options: question.options?.length > 0 ? question.options : Array(MIN_OPTION_COUNT).fill(''),
});

/** Edits one question of a draft set. A question without a label is new. */
export default function QuestionSheet({ isVisible, question, otherQuestions, onSubmit, onClose }) {
  const { confirm } = useFeedback();
  const visitors = useCollection('visitors');
  const [draft, setDraft] = useState(() => buildDraft(question));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const labelInput = useRef(null);
  const optionInputs = useRef([]);
  const isNew = question.label === '';
  const isAnswered = useMemo(() => Boolean(visitors) && hasAnswers(question.id, visitors), [question.id, visitors]);
  const result = validateQuestion(draft, otherQuestions);
  const errors = (isSubmitted && result.errors) || NO_ERRORS;

  const changeDraft = (changes) => setDraft((current) => ({ ...current, ...changes }));

  function submitQuestion() {
    setIsSubmitted(true);
    if (result.errors) {
      const input = result.errors.label
        ? labelInput.current
        : optionInputs.current[result.errors.options.findIndex(Boolean)];
      input.focus();
      return;
    }
    onSubmit(result.values);
    onClose();
  }

  async function requestClose() {
    const hasChanges = JSON.stringify(draft) !== JSON.stringify(buildDraft(question));
    if (!hasChanges || (await confirm(DISCARD_DIALOG))) onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={isNew ? 'New question' : 'Edit question'}
      onClose={requestClose}
      footer={<Button label={isNew ? 'Add to set' : 'Done'} onPress={submitQuestion} />}
    >
      <TextField
        ref={labelInput}
        label="Question"
        placeholder="How did you hear about this home?"
        value={draft.label}
        error={errors.label}
        onChangeText={(label) => changeDraft({ label })}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        inputStyle={styles.label}
      />
      <QuestionTypePicker
        value={draft.type}
        isAnswered={isAnswered}
        isLoading={!isNew && !visitors}
        onChange={(type) => changeDraft({ type })}
      />
      {QUESTION_TYPES[draft.type].hasOptions && (
        <OptionFields
          options={draft.options}
          errors={errors.options}
          inputsRef={optionInputs}
          onChange={(options) => changeDraft({ options })}
        />
      )}
      <SwitchRow
        label="Required"
        description="Visitors must answer to sign in."
        value={Boolean(draft.required)}
        onValueChange={(required) => changeDraft({ required })}
      />
      {draft.type === 'yes_no' && !otherQuestions.some(isBuyerAgentQuestion) && (
        <SwitchRow
          label="Yes means they have an agent"
          description="Shows on each lead, and powers the “No agent” filter."
          value={isBuyerAgentQuestion(draft)}
          onValueChange={(isOn) => changeDraft({ semanticType: isOn ? BUYER_AGENT_TYPE : undefined })}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  label: { minHeight: 68 },
});
