import ReportLinkCard from './ReportLinkCard';
import useSellerReport from './useSellerReport';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Header from '../../components/ui/Header';
import ListRow from '../../components/ui/ListRow';
import OptionRow from '../../components/ui/OptionRow';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import ScreenScrollView from '../../components/ui/ScreenScrollView';
import SectionLabel from '../../components/ui/SectionLabel';
import TextField from '../../components/ui/TextField';
import { describeQuestionType } from '../../lib/questionSet';

export default function SellerReportForm({ openHouse }) {
  const report = useSellerReport(openHouse);
  const { state, questions, values, changeValues } = report;
  const { questionIds } = values;
  const hasLink = state !== 'none' && state !== 'revoking';

  const toggleQuestion = (questionId) =>
    changeValues({
      questionIds: questionIds.includes(questionId)
        ? questionIds.filter((id) => id !== questionId)
        : [...questionIds, questionId],
    });

  return (
    <Screen>
      <Header title="Seller report" subtitle="Show how the open house went">
        {report.hasChanges && (
          <Button label={hasLink ? 'Save' : 'Create'} variant="tinted" onPress={report.saveReport} />
        )}
      </Header>
      <ScreenScrollView>
        <ReportLinkCard openHouse={openHouse} report={report} />
        <Card>
          <TextField
            label="Your comment to the seller"
            placeholder="What stood out, and what happens next"
            hint="Optional. The seller reads it as written, so leave out visitors’ names."
            value={values.comment}
            error={report.commentError}
            onChangeText={(comment) => changeValues({ comment })}
            multiline
          />
        </Card>
        <SectionLabel label="Answers to chart" note={questions.length > 0 && 'Totals only'} />
        {questions.length > 0 ? (
          <RowGroup>
            {questions.map((question) => (
              <OptionRow
                key={question.id}
                role="checkbox"
                label={question.label}
                description={describeQuestionType(question)}
                isSelected={questionIds.includes(question.id)}
                onPress={() => toggleQuestion(question.id)}
              />
            ))}
          </RowGroup>
        ) : (
          <Card>
            <AppText color="textSecondary">This open house has no choice or yes/no questions to chart.</AppText>
          </Card>
        )}
        <SectionLabel label="Privacy" />
        <RowGroup>
          <ListRow
            icon="eye-outline"
            tone="success"
            label="The seller sees"
            description="How many came and came back, arrivals, interest totals, your charts and comment"
          />
          <ListRow
            icon="eye-off-outline"
            tone="neutral"
            label="The seller never sees"
            description="Visitors’ names, contact details, written answers, or your notes"
          />
        </RowGroup>
        {hasLink && <Button label="Revoke link" icon="unlink-outline" variant="danger" onPress={report.revokeLink} />}
      </ScreenScrollView>
    </Screen>
  );
}
