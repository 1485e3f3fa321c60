import AppText from '../../components/ui/AppText';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import { useAgent } from '../../hooks/useAgent';
import useFeedback from '../../hooks/useFeedback';
import { useApi } from '../../hooks/useRuntime';
import { selectProviders } from '../../lib/identityProviders';
import PasswordField from '../Auth/PasswordField';
import useAccountForm from '../Auth/useAccountForm';
import useAuthorization from '../Auth/useAuthorization';

/** Offers each of the agent's login methods, and calls `onConfirm` with the reauthentication token. */
export default function ReauthenticationForm({ onConfirm }) {
  const { email, loginMethods } = useAgent();
  const api = useApi();
  const { showToast } = useFeedback();
  const authorize = useAuthorization();
  const form = useAccountForm({ password: '' }, reauthenticate);
  const { runRequest, runningName } = form.runner;
  const hasPassword = loginMethods.includes('password');

  async function reauthenticate(body) {
    const { reauthenticationToken } = await api.request('POST', '/auth/reauthenticate', { body });
    onConfirm(reauthenticationToken);
  }

  async function reauthenticateWithProvider(providerId) {
    const providerCode = await authorize(providerId);
    if (providerCode) await reauthenticate(providerCode);
  }

  async function sendResetLink() {
    await api.requestPublic('POST', '/auth/forgot-password', { body: { email } });
    showToast(`A reset link is on its way to ${email}.`);
  }

  return (
    <>
      {form.errorMessage && <Banner tone="danger" message={form.errorMessage} />}
      {hasPassword ? (
        <>
          <PasswordField label="Current password" {...form.getFieldProps('password')} />
          <Button label="Confirm" isBusy={form.isSubmitting} onPress={form.submitForm} />
        </>
      ) : (
        <AppText color="textSecondary">Choose the same account that you use to sign in to Doorbook.</AppText>
      )}
      {selectProviders(loginMethods).map(({ id, label, icon }, index) => (
        <Button
          key={id}
          label={`Confirm with ${label}`}
          icon={icon}
          variant={!hasPassword && index === 0 ? 'solid' : 'plain'}
          isBusy={runningName === id}
          onPress={() => runRequest(id, () => reauthenticateWithProvider(id))}
        />
      ))}
      {hasPassword && (
        <Button
          label="Forgot password? Email me a link"
          variant="text"
          isBusy={runningName === 'reset'}
          onPress={() => runRequest('reset', sendResetLink)}
        />
      )}
    </>
  );
}
