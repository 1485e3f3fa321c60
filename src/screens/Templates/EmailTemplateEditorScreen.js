import { useRef } from 'react';

import EmailPreview from './EmailPreview';
import PremiumNotice from './PremiumNotice';
import TemplateFields from './TemplateFields';
import TestEmailButton from './TestEmailButton';
import MissingRecordScreen from '../../components/MissingRecordScreen';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
import ListRow from '../../components/ui/ListRow';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import ScreenScrollView from '../../components/ui/ScreenScrollView';
import SectionLabel from '../../components/ui/SectionLabel';
import { useIsPremium } from '../../hooks/useAgent';
import useRecordEditor from '../../hooks/useRecordEditor';
import { getTemplateName, validateTemplate } from '../../lib/emailTemplate';
import { buildSuggestedTemplate } from '../../lib/suggestions';

const EDITOR_OPTIONS = {
  collection: 'emailTemplates',
  idField: 'templateId',
  putType: 'putEmailTemplate',
  deleteType: 'deleteEmailTemplate',
  buildDraft: (template) => ({
    name: template?.name ?? '',
    subject: template?.subject ?? '',
    body: template?.body ?? '',
  }),
};
const DELETION_TEXT = {
  title: 'Delete this template?',
  usageMessage: 'These open houses will lose their follow-up email:',
  retentionMessage: 'Emails already sent stay in each lead’s history.',
  successMessage: 'Template deleted',
};

export default function EmailTemplateEditorScreen() {
  const editor = useRecordEditor(EDITOR_OPTIONS);
  const { draft, errors, changeDraft, initialRecord } = editor;
  const isPremium = useIsPremium();
  const scrollView = useRef(null);

  /** Returns the valid template, or shows its errors and returns undefined. */
  function validateDraft() {
    const result = validateTemplate(draft);
    if (result.errors) {
      editor.setErrors(result.errors);
      scrollView.current.scrollTo({ y: 0 });
    }
    return result.values;
  }

  function saveTemplate() {
    const template = validateDraft();
    if (template) editor.saveRecord(template, 'Template saved');
  }

  function applySuggestion() {
    const suggestion = buildSuggestedTemplate();
    changeDraft({ ...suggestion, name: draft.name || suggestion.name, subject: draft.subject || suggestion.subject });
  }

  if (editor.isMissing) return <MissingRecordScreen noun="template" />;
  return (
    <Screen>
      <Header
        variant="close"
        title={initialRecord ? 'Edit template' : 'New template'}
        subtitle={initialRecord && getTemplateName(initialRecord)}
      >
        <Button label="Save" variant="tinted" onPress={saveTemplate} />
      </Header>
      <ScreenScrollView ref={scrollView}>
        {editor.isDeletedElsewhere && (
          <Banner tone="warning" message="This template was deleted on another device. Save to keep it as a new one." />
        )}
        <TemplateFields draft={draft} errors={errors} onChange={changeDraft} />
        {draft.body.trim() === '' && (
          <RowGroup>
            <ListRow
              icon="sparkles-outline"
              label="Use suggested template"
              description="A short thank-you that invites a reply"
              trailing={null}
              onPress={applySuggestion}
            />
          </RowGroup>
        )}
        <SectionLabel label="Preview" note="For a visitor named Maya" />
        <EmailPreview subject={draft.subject} body={draft.body} />
        <TestEmailButton validateDraft={validateDraft} />
        {!isPremium && <PremiumNotice />}
        {initialRecord && (
          <Button
            label="Delete template"
            icon="trash-outline"
            variant="danger"
            onPress={() => editor.deleteRecord(DELETION_TEXT)}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
