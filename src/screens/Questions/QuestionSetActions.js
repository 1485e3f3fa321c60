import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import ListRow from '../../components/ui/ListRow';
import RowGroup from '../../components/ui/RowGroup';
import { MAX_QUESTION_COUNT } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import useFeedback from '../../hooks/useFeedback';
import { selectMissingQuestions } from '../../lib/questionSet';
import { buildSuggestedQuestionSet } from '../../lib/suggestions';
import { formatCount } from '../../lib/text';
import common from '../../styles/common';

/** What follows the questions in the editor. Without `onDelete`, the set is new. */
export default function QuestionSetActions({ draft, onChange, onAddQuestion, onDelete }) {
  const { name, questions } = draft;
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const isFull = questions.length >= MAX_QUESTION_COUNT;

  function addSuggestedQuestions() {
    const suggestedSet = buildSuggestedQuestionSet();
    const missingQuestions = selectMissingQuestions(questions, suggestedSet.questions);
    if (missingQuestions.length === 0) return showToast('This set already has all the suggested questions.', 'info');
    onChange({ name: name || suggestedSet.name, questions: [...questions, ...missingQuestions] });
    return showToast(`${formatCount(missingQuestions.length, 'question')} added`);
  }

  return (
    <View style={[common.stack, styles.actions]}>
      {isFull ? (
        <Banner message={`A set can have up to ${MAX_QUESTION_COUNT} questions. Remove one to add another.`} />
      ) : (
        <Button label="Add a question" icon="add" onPress={onAddQuestion} />
      )}
      <RowGroup>
        {!isFull && (
          <ListRow
            icon="sparkles-outline"
            label="Suggested questions"
            description="Working with an agent, time frame, pre-approval, a home to sell"
            trailing={null}
            onPress={addSuggestedQuestions}
          />
        )}
        <ListRow
          icon="eye-outline"
          label="Preview the form"
          description="Try it as a visitor. Nothing is saved."
          onPress={() => navigation.navigate('QuestionSetPreview', { questions })}
        />
      </RowGroup>
      {onDelete && <Button label="Delete question set" icon="trash-outline" variant="danger" onPress={onDelete} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { paddingTop: SPACING.xs },
});
