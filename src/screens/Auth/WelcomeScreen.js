import { StyleSheet, View } from 'react-native';

import AuthLayout from './AuthLayout';
import AuthLink from './AuthLink';
import ProviderLogin from './ProviderLogin';
import useRequestRunner from './useRequestRunner';
import AppText from '../../components/ui/AppText';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import IconTile from '../../components/ui/IconTile';
import { SPACING } from '../../constants/theme';
import common from '../../styles/common';
import { useWasAccountDeleted } from '../Account/useDeleteAccount';

const BENEFITS = [
  { icon: 'qr-code-outline', text: 'Visitors sign in at a kiosk or by QR code' },
  { icon: 'cloud-offline-outline', text: 'Every sign-in is saved, even with no signal' },
  { icon: 'people-outline', text: 'Your leads are ready before you lock up' },
];

export default function WelcomeScreen({ navigation }) {
  const runner = useRequestRunner();
  const wasAccountDeleted = useWasAccountDeleted();

  return (
    <AuthLayout title="Leave the paper sheet at home">
      {wasAccountDeleted && <Banner tone="success" message="Your account and all of its data were deleted." />}
      <View style={styles.benefits}>
        {BENEFITS.map(({ icon, text }) => (
          <View key={icon} style={common.row}>
            <IconTile icon={icon} />
            <AppText color="textSecondary" style={common.grow}>
              {text}
            </AppText>
          </View>
        ))}
      </View>
      <Button label="Sign up with email" onPress={() => navigation.navigate('SignUp')} />
      <ProviderLogin runner={runner} />
      <AuthLink question="Already have an account?" label="Sign in" onPress={() => navigation.navigate('Login')} />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: SPACING.md, marginBottom: SPACING.sm },
});
