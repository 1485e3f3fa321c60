import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import ContactFields from './ContactFields';
import OpenHouseField from './OpenHouseField';
import useOpenHouseOptions from './useOpenHouseOptions';
import QuestionField from '../../components/QuestionField';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Checkbox from '../../components/ui/Checkbox';
import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';
import ScreenScrollView from '../../components/ui/ScreenScrollView';
import SectionLabel from '../../components/ui/SectionLabel';
import useDiscardPrompt from '../../hooks/useDiscardPrompt';
import useExclusiveAction from '../../hooks/useExclusiveAction';
import useFeedback from '../../hooks/useFeedback';
import { useCollection, useRecord } from '../../hooks/useRecords';
import { useClock } from '../../hooks/useRuntime';
import useWrite from '../../hooks/useWrite';
import { generateId } from '../../lib/ids';
import { buildVisitorForm, buildVisitorPatch, validateVisitorForm } from '../../lib/visitorForm';
import common from '../../styles/common';

/** Corrects `visitor`, or without one adds a visitor to `openHouseId`, by default the nearest open house in time. */
export default function LeadEditor({ visitor, openHouseId }) {
  const navigation = useNavigation();
  const clock = useClock();
  const write = useWrite();
  const { showToast } = useFeedback();
  const openHouses = useCollection('openHouses');
  const openHouseOptions = useOpenHouseOptions();
  const [newVisitorId] = useState(generateId);
  const [initialVisitor] = useState(visitor);
  const [initialForm] = useState(() =>
    buildVisitorForm(visitor, openHouses.get(openHouseId ?? openHouseOptions[0]?.value)),
  );
  const [form, setForm] = useState(initialForm);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const contactRef = useRef(null);
  const [, runAction] = useExclusiveAction();
  const allowLeave = useDiscardPrompt(JSON.stringify(form) !== JSON.stringify(initialForm));

  const openHouse = openHouses.get(form.openHouseId);
  const questionSet = useRecord('questionSets', visitor ? undefined : openHouse?.questionSetId);
  // The agent may not know an answer that the visitor's form requires.
  const questions = (questionSet?.questions ?? []).map((question) => ({ ...question, required: false }));
  const { values, errors } = validateVisitorForm(form, questions);
  const isOpenHouseMissing = !visitor && !openHouse;
  const visibleErrors = isSubmitted ? errors : {};

  const changeField = (name, value) => setForm((current) => ({ ...current, [name]: value }));

  function storeVisitor() {
    if (!visitor) {
      const body = { ...values, openHouseId: openHouse.id, source: 'manual', createdAt: clock.getTimestamp() };
      return write({ type: 'putVisitor', recordId: newVisitorId, body });
    }
    const body = buildVisitorPatch(initialVisitor, values);
    return Object.keys(body).length === 0 || write({ type: 'patchVisitor', recordId: visitor.id, body });
  }

  async function saveVisitor() {
    setIsSubmitted(true);
    const [invalidField] = Object.keys(errors);
    if (invalidField || isOpenHouseMissing) {
      const isFocused = contactRef.current.focusField(invalidField);
      if (!isFocused) showToast('Not saved yet. Check the fields marked in red.', 'warning');
      return;
    }
    if (!(await storeVisitor())) return;
    allowLeave();
    navigation.goBack();
    showToast(visitor ? 'Changes saved' : `${values.firstName} added`);
  }

  const submitForm = () => runAction('save', saveVisitor);

  return (
    <Screen>
      <Header variant="close" title={visitor ? 'Edit visitor' : 'Add a visitor'}>
        <Button label="Save" variant="tinted" onPress={submitForm} />
      </Header>
      <ScreenScrollView>
        <Card style={common.stack}>
          {!visitor && (
            <OpenHouseField
              options={openHouseOptions}
              value={form.openHouseId}
              error={isSubmitted && isOpenHouseMissing ? 'Choose the open house they came to.' : undefined}
              onChange={(value) => changeField('openHouseId', value)}
            />
          )}
          <ContactFields ref={contactRef} form={form} errors={visibleErrors} onChange={changeField} />
        </Card>
        <Card>
          <Checkbox
            label="They agreed to get email from me"
            labelVariant="strong"
            isChecked={form.consent}
            onChange={(value) => changeField('consent', value)}
          />
          <AppText variant="secondary">
            {initialForm.consent
              ? 'Clear this if they changed their mind. No follow-up goes out without it.'
              : 'Stored as consent given in person. No follow-up goes out without it.'}
          </AppText>
        </Card>
        {questions.length > 0 && (
          <>
            <SectionLabel label="Answers" note="Optional" />
            <Card style={common.stack}>
              {questions.map((question) => (
                <QuestionField
                  key={question.id}
                  question={question}
                  value={form.answers[question.id]}
                  error={visibleErrors[question.id]}
                  onChange={(value) => changeField('answers', { ...form.answers, [question.id]: value })}
                />
              ))}
            </Card>
          </>
        )}
        <Button label={visitor ? 'Save changes' : 'Add visitor'} onPress={submitForm} />
      </ScreenScrollView>
    </Screen>
  );
}
