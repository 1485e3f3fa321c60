import { StyleSheet, View } from 'react-native';

import Figure from './Figure';
import OpenHouseBadge from './OpenHouseBadge';
import AppText from '../../components/ui/AppText';
import BrandCard from '../../components/ui/BrandCard';
import { SPACING } from '../../constants/theme';
import common from '../../styles/common';

/** `visitors` is undefined while they load. */
export default function VisitorCountCard({ visitors, status }) {
  const countBySource = (source) => visitors?.filter((visitor) => visitor.source === source).length;
  const manualCount = countBySource('manual');

  return (
    <BrandCard style={styles.card}>
      <View style={common.row}>
        <AppText variant="section" color="onPhotoSecondary" style={common.grow}>
          {status === 'live' ? 'Signed in so far' : 'Signed in'}
        </AppText>
        <OpenHouseBadge status={status} />
      </View>
      <View style={styles.figures}>
        <Figure isOnBrand count={visitors?.length} label={visitors?.length === 1 ? 'visitor' : 'visitors'} />
        <Figure isOnBrand count={countBySource('kiosk')} label="by kiosk" />
        <Figure isOnBrand count={countBySource('qr')} label="by QR code" />
        {manualCount > 0 && <Figure isOnBrand count={manualCount} label="by hand" />}
      </View>
    </BrandCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xxl, rowGap: SPACING.sm },
});
