import { useMemo } from 'react';

import AuthLayout from './AuthLayout';
import AuthLink from './AuthLink';
import EmailField from './EmailField';
import NewPasswordField from './NewPasswordField';
import ProviderLogin from './ProviderLogin';
import useAccountForm from './useAccountForm';
import useLogin from './useLogin';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import TextField from '../../components/ui/TextField';
import { ratePassword } from '../../lib/password';

export default function SignUpScreen({ navigation, route }) {
  const logIn = useLogin();
  const form = useAccountForm({ name: '', email: route.params?.email ?? '', password: '' }, (body) =>
    logIn('/auth/signup', body),
  );
  const { name, email, password } = form.values;
  const rating = useMemo(() => ratePassword(password, { name, email }), [email, name, password]);

  return (
    <AuthLayout title="Create your account">
      <TextField
        label="Full name"
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        {...form.getFieldProps('name')}
      />
      <EmailField {...form.getFieldProps('email')} />
      <NewPasswordField rating={rating} {...form.getFieldProps('password')} />
      {form.errorMessage && <Banner tone="danger" message={form.errorMessage} />}
      <Button
        label="Create account"
        disabled={!rating.isAcceptable}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
      <ProviderLogin runner={form.runner} />
      <AuthLink
        question="Already have an account?"
        label="Sign in"
        onPress={() => navigation.replace('Login', { email })}
      />
    </AuthLayout>
  );
}
