import { useMemo, useState } from 'react';

import ReauthenticationSheet from './ReauthenticationSheet';
import useAccountRequest from './useAccountRequest';
import useReauthentication from './useReauthentication';
import AppText from '../../components/ui/AppText';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';
import ScreenScrollView from '../../components/ui/ScreenScrollView';
import { useAgent } from '../../hooks/useAgent';
import useDiscardPrompt from '../../hooks/useDiscardPrompt';
import useFeedback from '../../hooks/useFeedback';
import { ratePassword } from '../../lib/password';
import NewPasswordField from '../Auth/NewPasswordField';
import useAccountForm from '../Auth/useAccountForm';

/** Changes the password, or sets the first one of an account that has only Google or Apple. */
export default function ChangePasswordScreen({ navigation }) {
  const { name, email, loginMethods } = useAgent();
  const { showToast } = useFeedback();
  const sendAccountRequest = useAccountRequest();
  const { sendReauthenticated, sheetProps } = useReauthentication();
  const [hadPassword] = useState(loginMethods.includes('password'));
  const form = useAccountForm({ password: '' }, changePassword);
  const { password } = form.values;
  const allowLeave = useDiscardPrompt(password !== '');
  const rating = useMemo(() => ratePassword(password, { name, email }), [email, name, password]);

  async function changePassword(body) {
    if (!(await sendReauthenticated((headers) => sendAccountRequest('PUT', '/account/password', { body, headers }))))
      return;
    showToast(hadPassword ? 'Password changed' : 'Password set');
    allowLeave();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen>
      <Header title={hadPassword ? 'Change password' : 'Set a password'} subtitle={email} />
      <ScreenScrollView>
        <Card>
          <NewPasswordField label="New password" autoFocus rating={rating} {...form.getFieldProps('password')} />
        </Card>
        <AppText variant="secondary">
          You’ll stay signed in here and sign in again on your other devices. A kiosk that is running keeps saving
          visitors.
        </AppText>
        {form.errorMessage && <Banner tone="danger" message={form.errorMessage} />}
        <Button
          label="Save password"
          disabled={!rating.isAcceptable}
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
      </ScreenScrollView>
      <ReauthenticationSheet {...sheetProps} />
    </Screen>
  );
}
