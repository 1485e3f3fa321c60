import { useNavigation } from '@react-navigation/native';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import PracticeNotice from './PracticeNotice';
import useKiosk from './useKiosk';
import useSwitchTargets from './useSwitchTargets';
import Badge from '../../components/ui/Badge';
import Button from '../../components/ui/Button';
import IconButton from '../../components/ui/IconButton';
import { GUTTER, MIN_TARGET_SIZE, SPACING } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useSyncStatus';

// Below this width, in unscaled points, the status does not fit between two buttons.
const INLINE_STATUS_MIN_WIDTH = 360;

/** The kiosk's status and the way to its PIN, over a photo. */
export default function KioskToolbar({ margin = GUTTER, onBack }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { practiceState } = useKiosk();
  const isOnline = useIsOnline();
  const canSwitch = useSwitchTargets().length > 0;
  const { width, fontScale } = useWindowDimensions();
  const isStatusInline = !onBack || width / fontScale >= INLINE_STATUS_MIN_WIDTH;

  function openExit() {
    Keyboard.dismiss();
    navigation.navigate('KioskExit');
  }

  const status = (
    <View aria-live="polite" style={styles.status}>
      <PracticeNotice variant="badge" style={styles.badge} />
      {practiceState !== 'active' && !isOnline && (
        <Badge label="Offline – saving on device" tone="warning" icon="cloud-offline-outline" style={styles.badge} />
      )}
      {canSwitch && <Button variant="plain" icon="swap-horizontal" label="Switch open house" onPress={openExit} />}
    </View>
  );

  return (
    <View style={[styles.toolbar, { paddingTop: Math.max(insets.top, margin), paddingHorizontal: margin }]}>
      <View style={styles.row}>
        {onBack && <IconButton icon="arrow-back" label="Back" variant="onPhoto" onPress={onBack} />}
        <View style={styles.center}>{isStatusInline && status}</View>
        <IconButton icon="lock-closed" label="Exit kiosk" variant="onPhoto" onPress={openExit} />
      </View>
      {!isStatusInline && status}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  center: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  status: { alignItems: 'flex-start', gap: SPACING.sm },
  badge: { maxWidth: '100%', paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
