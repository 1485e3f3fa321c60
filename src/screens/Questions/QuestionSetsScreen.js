import QuestionSetCard from './QuestionSetCard';
import SuggestedRecordList from '../../components/SuggestedRecordList';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';
import { useCollection } from '../../hooks/useRecords';
import { buildSuggestedQuestionSet } from '../../lib/suggestions';

const EMPTY_STATE = {
  icon: 'help-circle-outline',
  title: 'Know who walked in',
  message: 'Ask visitors about their agent, time frame, pre-approval and a home to sell as they sign in.',
};
const SUGGESTION = { label: 'Use suggested questions', type: 'putQuestionSet', buildBody: buildSuggestedQuestionSet };

const renderItem = ({ item }) => <QuestionSetCard questionSet={item} />;

export default function QuestionSetsScreen({ navigation }) {
  const questionSets = useCollection('questionSets');
  const openEditor = () => navigation.navigate('QuestionSetEditor');

  return (
    <Screen>
      <Header title="Question sets" subtitle="What visitors are asked">
        <Button label="New" aria-label="New question set" variant="tinted" onPress={openEditor} />
      </Header>
      <SuggestedRecordList
        records={questionSets}
        renderItem={renderItem}
        emptyState={EMPTY_STATE}
        suggestion={SUGGESTION}
        onCreate={openEditor}
      />
    </Screen>
  );
}
