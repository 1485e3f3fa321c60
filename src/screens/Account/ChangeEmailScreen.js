import ReauthenticationSheet from './ReauthenticationSheet';
import useAccountRequest from './useAccountRequest';
import useReauthentication from './useReauthentication';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';
import ScreenScrollView from '../../components/ui/ScreenScrollView';
import { useAgent } from '../../hooks/useAgent';
import useDiscardPrompt from '../../hooks/useDiscardPrompt';
import useFeedback from '../../hooks/useFeedback';
import { cleanEmail } from '../../lib/text';
import EmailField from '../Auth/EmailField';
import useAccountForm from '../Auth/useAccountForm';

export default function ChangeEmailScreen({ navigation }) {
  const agent = useAgent();
  const { showToast } = useFeedback();
  const sendAccountRequest = useAccountRequest();
  const { sendReauthenticated, sheetProps } = useReauthentication();
  const form = useAccountForm({ email: '' }, changeEmail);
  const allowLeave = useDiscardPrompt(form.values.email !== '');
  const isUnchanged = cleanEmail(form.values.email) === agent.email;

  async function changeEmail(body) {
    if (isUnchanged) return;
    if (!(await sendReauthenticated((headers) => sendAccountRequest('PUT', '/account/email', { body, headers }))))
      return;
    showToast(`Your email is now ${body.email}.`);
    allowLeave();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen>
      <Header title="Change email" subtitle={agent.email} />
      <ScreenScrollView>
        <Card>
          <EmailField
            label="New email"
            autoFocus
            hint={
              isUnchanged
                ? 'This is your current email.'
                : 'You’ll sign in with this address, and reset links will go to it. We’ll let your old address know.'
            }
            {...form.getFieldProps('email')}
          />
        </Card>
        {form.errorMessage && <Banner tone="danger" message={form.errorMessage} />}
        <Button label="Save email" disabled={isUnchanged} isBusy={form.isSubmitting} onPress={form.submitForm} />
      </ScreenScrollView>
      <ReauthenticationSheet {...sheetProps} />
    </Screen>
  );
}
