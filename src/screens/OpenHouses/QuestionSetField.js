import RecordField from './RecordField';
import { useCollection } from '../../hooks/useRecords';
import { SUGGESTED_ID } from '../../lib/openHouseDraft';
import { formatCount } from '../../lib/text';
import { compareNewestFirst } from '../../lib/time';

const NO_QUESTIONS_OPTION = { value: undefined, label: 'No questions', description: 'Only name, email and phone' };
const SUGGESTED_OPTION = {
  value: SUGGESTED_ID,
  label: 'Suggested questions',
  description: 'Working with an agent, time frame, pre-approval and a home to sell',
};

export default function QuestionSetField({ questionSetId, onChange }) {
  const questionSets = [...useCollection('questionSets').values()].sort(compareNewestFirst);
  const options = [
    ...(questionSets.length === 0 || questionSetId === SUGGESTED_ID ? [SUGGESTED_OPTION] : []),
    ...questionSets.map(({ id, name, questions }) => ({
      value: id,
      label: name,
      description: formatCount(questions.length, 'question'),
    })),
    NO_QUESTIONS_OPTION,
  ];

  return (
    <RecordField
      label="Questions"
      hint={options.find((option) => option.value === questionSetId).description}
      options={options}
      value={questionSetId}
      onChange={onChange}
      createLabel="New question set"
      editorName="QuestionSetEditor"
    />
  );
}
