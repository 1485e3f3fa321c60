import { useState } from 'react';
import { View } from 'react-native';

import useAuthorization from './useAuthorization';
import useConfiguredProviders from './useConfiguredProviders';
import useLogin from './useLogin';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import { describeError } from '../../lib/errorMessages';
import common from '../../styles/common';

function describeLoginError(error, provider) {
  if (error.code !== 'email_taken') return describeError(error);
  return `That email already has a Doorbook account. Sign in the way you did before, then link ${provider.label} in Settings.`;
}

/** The Google and Apple buttons. `runner` is the screen's useRequestRunner, so that only one login runs at a time. */
export default function ProviderLogin({ runner }) {
  const { providers, isUnreachable, refetch } = useConfiguredProviders();
  const authorize = useAuthorization();
  const logIn = useLogin();
  const [errorMessage, setErrorMessage] = useState(null);

  async function logInWithProvider(provider) {
    setErrorMessage(null);
    try {
      const providerCode = await authorize(provider.id);
      if (providerCode) await logIn(`/auth/${provider.id}`, providerCode);
    } catch (error) {
      setErrorMessage(describeLoginError(error, provider));
    }
  }

  if (isUnreachable && !runner.error) {
    return (
      <Banner tone="warning" icon="cloud-offline-outline" message={describeError({ code: 'unreachable' })}>
        <Button label="Try again" variant="plain" onPress={() => refetch()} />
      </Banner>
    );
  }
  if (providers.length === 0) return null;
  return (
    <>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <View style={common.fieldRow}>
        {providers.map((provider) => (
          <Button
            key={provider.id}
            label={provider.label}
            aria-label={`Continue with ${provider.label}`}
            icon={provider.icon}
            variant="plain"
            isBusy={runner.runningName === provider.id}
            onPress={() => runner.runRequest(provider.id, () => logInWithProvider(provider))}
            style={common.fill}
          />
        ))}
      </View>
    </>
  );
}
