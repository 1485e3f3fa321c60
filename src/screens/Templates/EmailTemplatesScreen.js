import EmailTemplateCard from './EmailTemplateCard';
import PremiumNotice from './PremiumNotice';
import SuggestedRecordList from '../../components/SuggestedRecordList';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';
import { useIsPremium } from '../../hooks/useAgent';
import { useCollection } from '../../hooks/useRecords';
import { buildSuggestedTemplate } from '../../lib/suggestions';

const EMPTY_STATE = {
  icon: 'mail-outline',
  title: 'Write it once',
  message: 'After the open house, each visitor gets a personal note with their name and the home’s photo.',
};
const SUGGESTION = { label: 'Use suggested template', type: 'putEmailTemplate', buildBody: buildSuggestedTemplate };

const renderItem = ({ item }) => <EmailTemplateCard template={item} />;

export default function EmailTemplatesScreen({ navigation }) {
  const templates = useCollection('emailTemplates');
  const isPremium = useIsPremium();
  const openEditor = () => navigation.navigate('EmailTemplateEditor');

  return (
    <Screen>
      <Header title="Email templates" subtitle="Your follow-up notes">
        <Button label="New" aria-label="New template" variant="tinted" onPress={openEditor} />
      </Header>
      <SuggestedRecordList
        records={templates}
        renderItem={renderItem}
        header={!isPremium && <PremiumNotice />}
        emptyState={EMPTY_STATE}
        suggestion={SUGGESTION}
        onCreate={openEditor}
      />
    </Screen>
  );
}
