import { StyleSheet, useWindowDimensions, View } from 'react-native';

import QrCode from '../../components/QrCode';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import IconTile from '../../components/ui/IconTile';
import { SPACING, TABLET_MIN_WIDTH } from '../../constants/theme';
import useLinkActions from '../../hooks/useLinkActions';
import usePrintSign from '../../hooks/usePrintSign';
import { useIsOnline, usePublicUrl } from '../../hooks/useSyncStatus';
import { getSignInUrl } from '../../lib/openHouse';
import common from '../../styles/common';

// Below this width, in unscaled points, the buttons go under the code.
const ROW_MIN_WIDTH = 360;
const ROW_CODE_SIZE = 172;
const LARGE_CODE_SIZE = 232;

export default function QrCodeCard({ openHouse, listing, onShow }) {
  const printSign = usePrintSign();
  const isOnline = useIsOnline();
  const { width, fontScale } = useWindowDimensions();
  const url = getSignInUrl(openHouse, usePublicUrl());
  const { copyLink } = useLinkActions(url);

  if (!url) {
    return (
      <Card style={common.row}>
        <IconTile icon="qr-code-outline" tone="warning" size={48} />
        <View style={common.grow}>
          <AppText variant="strong">No QR code yet</AppText>
          <AppText variant="secondary">
            {isOnline
              ? 'It appears once this open house has uploaded. The kiosk already works.'
              : 'This open house is saved on this device. Its code appears when you’re back online. The kiosk already works.'}
          </AppText>
        </View>
      </Card>
    );
  }

  const isRow = width / fontScale >= ROW_MIN_WIDTH;
  return (
    <Card style={isRow ? common.row : styles.column}>
      <QrCode url={url} size={isRow && width < TABLET_MIN_WIDTH ? ROW_CODE_SIZE : LARGE_CODE_SIZE} />
      <View style={[styles.actions, isRow ? common.grow : styles.stretched]}>
        <AppText variant="strong" style={common.centerText}>
          Scan to sign in
        </AppText>
        <Button label="Show" icon="expand-outline" variant="tinted" onPress={onShow} />
        <Button label="Print sign" icon="print-outline" variant="tinted" onPress={() => printSign({ url, listing })} />
        <Button label="Copy link" icon="link-outline" variant="tinted" onPress={copyLink} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: SPACING.sm },
  actions: { gap: SPACING.sm },
  stretched: { alignSelf: 'stretch' },
});
