import { StyleSheet, useWindowDimensions, View } from 'react-native';

import FirstSyncState from '../../components/FirstSyncState';
import QrCode from '../../components/QrCode';
import AppText from '../../components/ui/AppText';
import BrandCard from '../../components/ui/BrandCard';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
import ListRow from '../../components/ui/ListRow';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import ScreenScrollView from '../../components/ui/ScreenScrollView';
import SectionLabel from '../../components/ui/SectionLabel';
import { SPACING } from '../../constants/theme';
import { useAgent } from '../../hooks/useAgent';
import useLinkActions from '../../hooks/useLinkActions';
import usePrintSign from '../../hooks/usePrintSign';
import { usePublicUrl } from '../../hooks/useSyncStatus';
import common from '../../styles/common';

const MAX_QR_CODE_SIZE = 240;
const BEHAVIORS = [
  { icon: 'radio-outline', label: 'During an open house', description: 'Visitors go straight to its sign-in form.' },
  {
    icon: 'home-outline',
    label: 'With two back to back',
    description: 'Visitors pick the home by its photo and address.',
  },
  { icon: 'calendar-outline', label: 'At any other time', description: 'They see your next open house.' },
];

export default function PermanentQrCodeScreen() {
  const { name, publicToken } = useAgent();
  const { width } = useWindowDimensions();
  const url = `${usePublicUrl()}/a/${publicToken}`;
  const printSign = usePrintSign();
  const { copyLink, shareLink } = useLinkActions(url, `Sign in with ${name}`);

  return (
    <Screen>
      <Header title="Permanent QR code" subtitle="Print it once, use it every weekend" />
      {publicToken ? (
        <ScreenScrollView>
          <BrandCard style={styles.card}>
            <QrCode
              url={url}
              size={Math.min(MAX_QR_CODE_SIZE, Math.round(width * 0.52))}
              label="Your permanent QR code"
            />
            <View>
              <AppText variant="header" color="onPhoto" style={common.centerText}>
                {name}
              </AppText>
              <AppText variant="secondary" color="onPhotoSecondary" selectable style={common.centerText}>
                {url.replace(/^https?:\/\//, '')}
              </AppText>
            </View>
          </BrandCard>
          <Button label="Print sign" icon="print-outline" onPress={() => printSign({ url })} />
          <View style={common.compactRow}>
            <Button label="Copy link" icon="copy-outline" variant="plain" onPress={copyLink} style={common.grow} />
            <Button label="Share" icon="share-outline" variant="plain" onPress={shareLink} style={common.grow} />
          </View>
          <SectionLabel label="When someone scans it" />
          <RowGroup>
            {BEHAVIORS.map((behavior) => (
              <ListRow key={behavior.label} {...behavior} />
            ))}
          </RowGroup>
        </ScreenScrollView>
      ) : (
        <FirstSyncState />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xxl },
});
