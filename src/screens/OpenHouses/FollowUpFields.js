import { useNavigation } from '@react-navigation/native';

import RecordField from './RecordField';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import IconButton from '../../components/ui/IconButton';
import SwitchRow from '../../components/ui/SwitchRow';
import TextField from '../../components/ui/TextField';
import { MAX_SEND_DELAY_HOURS } from '../../constants/limits';
import { useIsPremium } from '../../hooks/useAgent';
import useNow from '../../hooks/useNow';
import { useCollection, useRecord } from '../../hooks/useRecords';
import { describePlannedFollowUps } from '../../lib/followUpSummary';
import { SUGGESTED_ID } from '../../lib/openHouseDraft';
import { compareNewestFirst } from '../../lib/time';
import common from '../../styles/common';

const NO_TEMPLATE_OPTION = { value: undefined, label: 'No follow-up', description: 'Visitors get no email' };
const SUGGESTED_OPTION = { value: SUGGESTED_ID, label: 'Suggested template', description: 'A short thank-you note' };

/** `openHouse` is the record that `draft` would store. */
export default function FollowUpFields({ draft, openHouse, delayError, delayRef, onChange }) {
  const navigation = useNavigation();
  const now = useNow();
  const isPremium = useIsPremium();
  const templates = [...useCollection('emailTemplates').values()].sort(compareNewestFirst);
  const { templateId, sendDelayHours } = openHouse;
  const isSuggestionOffered = templates.length === 0 || templateId === SUGGESTED_ID;
  const options = [
    ...(isSuggestionOffered ? [SUGGESTED_OPTION] : []),
    ...templates.map(({ id, name, subject }) => ({ value: id, label: name || subject, description: name && subject })),
    NO_TEMPLATE_OPTION,
  ];
  const questionSet = useRecord('questionSets', openHouse.questionSetId);
  const asksAboutAgent =
    openHouse.questionSetId === SUGGESTED_ID ||
    questionSet?.questions.some((question) => question.semanticType === 'has_buyer_agent');
  const hasDelay = sendDelayHours !== undefined;

  const renderStepButton = (icon, label, step, limit) => (
    <IconButton
      icon={icon}
      label={label}
      variant="bare"
      color="accent"
      disabled={sendDelayHours === limit}
      onPress={() => onChange({ delayText: String(hasDelay ? sendDelayHours + step : 0) })}
    />
  );

  return (
    <Card style={common.stack}>
      <RecordField
        label="Template"
        options={options}
        value={templateId}
        onChange={(id) => onChange({ templateId: id })}
        createLabel="New template"
        editorName="EmailTemplateEditor"
      />
      {!templateId && isSuggestionOffered && (
        <Button
          label="Use the suggested template"
          icon="sparkles-outline"
          variant="tinted"
          onPress={() => onChange({ templateId: SUGGESTED_ID })}
        />
      )}
      {(Boolean(templateId) || !hasDelay) && (
        <>
          <TextField
            ref={delayRef}
            label="Hours to wait after the end"
            keyboardType="number-pad"
            returnKeyType="done"
            selectTextOnFocus
            value={draft.delayText}
            error={delayError}
            onChangeText={(delayText) => onChange({ delayText })}
            trailing={
              <>
                {renderStepButton('remove-circle-outline', 'One hour less', -1, 0)}
                {renderStepButton('add-circle-outline', 'One hour more', 1, MAX_SEND_DELAY_HOURS)}
              </>
            }
          />
          <SwitchRow
            label="Skip visitors who have an agent"
            description={
              asksAboutAgent
                ? 'Goes by their answer on the sign-in form.'
                : 'Needs the suggested question about working with an agent, which this form doesn’t ask.'
            }
            value={draft.skipsRepresentedVisitors}
            onValueChange={(skipsRepresentedVisitors) => onChange({ skipsRepresentedVisitors })}
          />
          {isPremium && hasDelay && <Banner icon="mail" message={describePlannedFollowUps(openHouse, now)} />}
          {!isPremium && (
            <Banner icon="lock-closed" message="Follow-ups go out only with Premium. Sign-in works on every plan.">
              <Button
                label="See Premium"
                variant="plain"
                onPress={() => navigation.navigate('Paywall', { reason: 'followUp' })}
              />
            </Banner>
          )}
        </>
      )}
    </Card>
  );
}
