import { StyleSheet } from 'react-native';

import ReauthenticationSheet from './ReauthenticationSheet';
import useAccountRequest from './useAccountRequest';
import useReauthentication from './useReauthentication';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
import ListRow from '../../components/ui/ListRow';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import ScreenScrollView from '../../components/ui/ScreenScrollView';
import SectionLabel from '../../components/ui/SectionLabel';
import { useAgent } from '../../hooks/useAgent';
import useFeedback from '../../hooks/useFeedback';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { describeError } from '../../lib/errorMessages';
import { selectProviders } from '../../lib/identityProviders';
import useAuthorization from '../Auth/useAuthorization';
import useRequestRunner from '../Auth/useRequestRunner';

export default function LoginMethodsScreen({ navigation }) {
  const { email, loginMethods } = useAgent();
  const configuredProviderIds = useSyncStatus((status) => status.serverSettings?.identityProviders) ?? [];
  const { confirm, showToast } = useFeedback();
  const authorize = useAuthorization();
  const sendAccountRequest = useAccountRequest();
  const { confirmIdentity, sendReauthenticated, sheetProps } = useReauthentication();
  const { runRequest, runningName, error } = useRequestRunner();
  const providers = selectProviders([...configuredProviderIds, ...loginMethods]);

  async function linkProvider({ id, label }) {
    const body = (await confirmIdentity()) && (await authorize(id));
    if (!body) return;
    const isLinked = await sendReauthenticated((headers) =>
      sendAccountRequest('PUT', `/account/identities/${id}`, { body, headers }),
    );
    if (isLinked) showToast(`${label} is linked`);
  }

  async function unlinkProvider({ id, label, icon }) {
    const isConfirmed = await confirm({
      title: `Unlink ${label}?`,
      message: `You won’t be able to sign in with ${label} until you link it again.`,
      icon,
      confirmLabel: 'Unlink',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sendAccountRequest('DELETE', `/account/identities/${id}`);
    showToast(`${label} is unlinked`);
  }

  function renderProvider(provider) {
    const { id, icon, label } = provider;
    const isLinked = loginMethods.includes(id);
    if (isLinked && loginMethods.length === 1) {
      return (
        <ListRow
          key={id}
          icon={icon}
          label={label}
          description="Your only way to sign in. Add another before you unlink it."
        />
      );
    }
    const action = isLinked ? 'Unlink' : 'Link';
    const button = (
      <Button
        label={action}
        aria-label={`${action} ${label}`}
        variant={isLinked ? 'plain' : 'tinted'}
        isBusy={runningName === id}
        style={styles.action}
        onPress={() => runRequest(id, () => (isLinked ? unlinkProvider(provider) : linkProvider(provider)))}
      />
    );
    return (
      <ListRow key={id} icon={icon} label={label} description={isLinked ? 'Linked' : 'Not linked'} trailing={button} />
    );
  }

  return (
    <Screen>
      <Header title="Sign-in methods" subtitle="How you get into your account" />
      <ScreenScrollView>
        <SectionLabel label="Email and password" />
        <RowGroup>
          <ListRow
            icon="at-outline"
            label="Change email"
            description={email}
            onPress={() => navigation.navigate('ChangeEmail')}
          />
          <ListRow
            icon="lock-closed-outline"
            label={loginMethods.includes('password') ? 'Change password' : 'Set a password'}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </RowGroup>
        {providers.length > 0 && (
          <>
            <SectionLabel label="Linked accounts" />
            <RowGroup>{providers.map(renderProvider)}</RowGroup>
          </>
        )}
        {error && <Banner tone="danger" message={describeError(error)} />}
      </ScreenScrollView>
      <ReauthenticationSheet {...sheetProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { minWidth: 80 },
});
