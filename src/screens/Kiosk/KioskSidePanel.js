import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import KioskPhoto from './KioskPhoto';
import KioskToolbar from './KioskToolbar';
import useFormBackAction from './useFormBackAction';
import useKiosk from './useKiosk';
import WelcomeTitle from './WelcomeTitle';
import AgentAvatar from '../../components/AgentAvatar';
import PhotoScrim from '../../components/PhotoScrim';
import QrCode from '../../components/QrCode';
import AppText from '../../components/ui/AppText';
import { RADIUS, SPACING } from '../../constants/theme';
import { useAgent } from '../../hooks/useAgent';
import { formatFacts, formatPrice } from '../../lib/listing';
import { joinDetails } from '../../lib/text';
import common from '../../styles/common';
import { useThemedStyles } from '../../styles/useTheme';

const SPACIOUS_MIN_WIDTH = 1000;
const DETAILS_MIN_HEIGHT = 600;
const QR_CODE_SIZE = 128;

/** The home, its agent and the QR code for those waiting, beside the form. A phone in landscape gets the title alone. */
export default function KioskSidePanel() {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { listing, signInUrl } = useKiosk();
  const { name, brokerage } = useAgent();
  const hasDetails = height >= DETAILS_MIN_HEIGHT;
  const hasQrCode = hasDetails && Boolean(signInUrl);
  const isSpacious = width >= SPACIOUS_MIN_WIDTH;
  const facts = listing && joinDetails(formatPrice(listing.price), formatFacts(listing));
  const margin = Math.max(insets.left, SPACING.xxxl);

  return (
    <KioskPhoto style={styles.panel}>
      <KioskToolbar margin={margin} onBack={useFormBackAction()} />
      <PhotoScrim
        style={[
          styles.caption,
          !hasQrCode && styles.longFade,
          { paddingLeft: margin, paddingBottom: insets.bottom + SPACING.xxxl },
        ]}
      >
        {hasQrCode && (
          <View style={[common.row, styles.qrCodeCard]}>
            <QrCode url={signInUrl} size={QR_CODE_SIZE} />
            <View style={common.grow}>
              <AppText variant="header" color="onPhoto">
                Skip the line
              </AppText>
              <AppText color="onPhoto">Scan to sign in on your own phone.</AppText>
            </View>
          </View>
        )}
        <View style={styles.home}>
          <WelcomeTitle variant={isSpacious ? 'display' : 'title'} />
          {facts ? (
            <AppText color="onPhoto" style={isSpacious && styles.facts}>
              {facts}
            </AppText>
          ) : null}
        </View>
        {hasDetails && (
          <View style={common.row}>
            <AgentAvatar />
            <View style={common.grow}>
              <AppText variant="strong" color="onPhoto" numberOfLines={2}>
                {name}
              </AppText>
              {brokerage ? (
                <AppText variant="secondary" color="onPhotoSecondary" numberOfLines={1}>
                  {brokerage}
                </AppText>
              ) : null}
            </View>
          </View>
        )}
      </PhotoScrim>
    </KioskPhoto>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    panel: { width: '46%' },
    caption: { gap: SPACING.xl, paddingRight: SPACING.xxxl },
    longFade: { paddingTop: 140 },
    qrCodeCard: { maxWidth: 360, padding: SPACING.sm, borderRadius: RADIUS.card, backgroundColor: colors.photoControl },
    home: { gap: 6 },
    facts: { fontSize: 18, lineHeight: 24 },
  });
