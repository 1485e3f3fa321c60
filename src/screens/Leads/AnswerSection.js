import DetailRow from './DetailRow';
import RowGroup from '../../components/ui/RowGroup';
import SectionLabel from '../../components/ui/SectionLabel';

/** `answers` is from listAnswers. */
export default function AnswerSection({ answers }) {
  if (answers.length === 0) return null;
  return (
    <>
      <SectionLabel label="Answers" />
      <RowGroup>
        {answers.map(({ id, label, text }) => (
          <DetailRow key={id} label={label} text={text} />
        ))}
      </RowGroup>
    </>
  );
}
