import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import KioskPhoto from './KioskPhoto';
import KioskToolbar from './KioskToolbar';
import useKiosk from './useKiosk';
import WelcomeTitle from './WelcomeTitle';
import QrCode from '../../components/QrCode';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import EmptyState from '../../components/ui/EmptyState';
import { GUTTER, SPACING, TABLET_MIN_WIDTH } from '../../constants/theme';
import common from '../../styles/common';

const MAX_QR_CODE_SIZE = 480;
const PROBLEMS = {
  pending: {
    icon: 'cloud-offline-outline',
    title: 'No QR code yet',
    message: 'This open house is only on this device so far. Its code appears here once the device is online.',
  },
  refused: {
    icon: 'qr-code-outline',
    title: 'No QR code yet',
    message: 'This open house couldn’t be uploaded. The host can see why in Settings.',
  },
  ended: {
    icon: 'time-outline',
    title: 'This open house has ended',
    message: 'Its QR code is closed, but you can still sign in here.',
  },
};

export default function KioskQrCodeScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { qrCodeProblem, signInUrl } = useKiosk();
  const isTablet = Math.min(width, height) >= TABLET_MIN_WIDTH;
  const qrCodeSize = Math.floor(Math.min(width - 2 * SPACING.xxxl, height * 0.42, MAX_QR_CODE_SIZE));

  return (
    <KioskPhoto isDimmed style={common.fill}>
      <KioskToolbar margin={Math.max(insets.left, insets.right, GUTTER)} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xxl }]}>
        <WelcomeTitle variant={isTablet ? 'display' : 'title'} textStyle={common.centerText} />
        {signInUrl ? (
          <>
            <QrCode url={signInUrl} size={qrCodeSize} />
            <View>
              <AppText variant={isTablet ? 'title' : 'figure'} color="onPhoto" style={common.centerText}>
                Scan to sign in
              </AppText>
              <AppText color="onPhotoSecondary" style={common.centerText}>
                {signInUrl.replace(/^https?:\/\//, '')}
              </AppText>
            </View>
          </>
        ) : (
          <Card isFlush style={styles.problem}>
            <EmptyState {...PROBLEMS[qrCodeProblem]} />
          </Card>
        )}
        <Button
          variant="plain"
          icon="create-outline"
          label="Sign in on this device"
          onPress={() => navigation.navigate('KioskForm')}
        />
      </ScrollView>
    </KioskPhoto>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl, paddingHorizontal: GUTTER },
  problem: { width: '100%', maxWidth: 400 },
});
