import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import AuthLayout from './AuthLayout';
import AuthLink from './AuthLink';
import EmailField from './EmailField';
import ExpiredSessionBanner from './ExpiredSessionBanner';
import PasswordField from './PasswordField';
import ProviderLogin from './ProviderLogin';
import useAccountForm from './useAccountForm';
import useLogin from './useLogin';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import { SPACING } from '../../constants/theme';
import { useSyncEngine } from '../../hooks/useRuntime';

export default function LoginScreen({ navigation, route }) {
  const { agentId, isExpired } = useSelector((state) => state.session);
  const engine = useSyncEngine();
  const logIn = useLogin();
  const form = useAccountForm(
    () => ({
      email: route.params?.email || (isExpired && engine.getView('agents').get(agentId)?.email) || '',
      password: '',
    }),
    (body) => logIn('/auth/login', body),
  );
  const { email } = form.values;

  return (
    <AuthLayout title="Welcome back">
      {isExpired && <ExpiredSessionBanner />}
      <EmailField {...form.getFieldProps('email')} />
      <PasswordField {...form.getFieldProps('password')} />
      <Button
        label="Forgot password?"
        variant="text"
        onPress={() => navigation.navigate('ForgotPassword', { email })}
        style={styles.forgotPassword}
      />
      {form.errorMessage && <Banner tone="danger" message={form.errorMessage} />}
      <Button label="Sign in" isBusy={form.isSubmitting} onPress={form.submitForm} />
      <ProviderLogin runner={form.runner} />
      <AuthLink
        question="New to Doorbook?"
        label="Create an account"
        onPress={() => navigation.replace('SignUp', { email })}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -SPACING.sm, paddingHorizontal: 0 },
});
