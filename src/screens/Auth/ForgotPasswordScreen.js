import { useState } from 'react';

import AuthLayout from './AuthLayout';
import AuthLink from './AuthLink';
import EmailField from './EmailField';
import useAccountForm from './useAccountForm';
import AppText from '../../components/ui/AppText';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import { useApi } from '../../hooks/useRuntime';

export default function ForgotPasswordScreen({ navigation, route }) {
  const api = useApi();
  const [recipient, setRecipient] = useState(null);
  const form = useAccountForm({ email: route.params?.email ?? '' }, async (body) => {
    await api.requestPublic('POST', '/auth/forgot-password', { body });
    setRecipient(body.email);
  });

  if (recipient) {
    return (
      <AuthLayout title="Check your email">
        <Banner
          tone="success"
          icon="mail-outline"
          message={`If ${recipient} has a Doorbook account, a link is on its way.`}
        />
        <AppText color="textSecondary">
          The link works once, for an hour. Choose a new password there, then come back and sign in.
        </AppText>
        <Button label="Back to sign in" onPress={() => navigation.goBack()} />
        <AuthLink question="Nothing in your inbox or spam?" label="Try again" onPress={() => setRecipient(null)} />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout title="Reset your password">
      <AppText color="textSecondary">We’ll email you a link to choose a new one.</AppText>
      <EmailField {...form.getFieldProps('email')} />
      {form.errorMessage && <Banner tone="danger" message={form.errorMessage} />}
      <Button label="Send reset link" isBusy={form.isSubmitting} onPress={form.submitForm} />
    </AuthLayout>
  );
}
