import { useNavigation } from '@react-navigation/native';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import PracticeNotice from './PracticeNotice';
import useKiosk from './useKiosk';
import useSwitchTargets from './useSwitchTargets';
import Badge from '../../components/ui/Badge';
import Button from '../../components/ui/Button';
import IconButton from '../../components/ui/IconButton';
import { GUTTER, MIN_TARGET_SIZE, SPACING } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useSyncStatus';

/** The kiosk's status and the way to its PIN, over a photo. */
export default function KioskToolbar({ margin = GUTTER, onBack }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { practiceState } = useKiosk();
  const isOnline = useIsOnline();
  const canSwitch = useSwitchTargets().length > 0;

  function openExit() {
    Keyboard.dismiss();
    navigation.navigate('KioskExit');
  }

  return (
    <View style={[styles.toolbar, { paddingTop: Math.max(insets.top, margin), paddingHorizontal: margin }]}>
      {onBack && <IconButton icon="arrow-back" label="Back" variant="onPhoto" onPress={onBack} />}
      <View aria-live="polite" style={styles.status}>
        <PracticeNotice variant="badge" style={styles.badge} />
        {practiceState !== 'active' && !isOnline && (
          <Badge label="Offline – saving on device" tone="warning" icon="cloud-offline-outline" style={styles.badge} />
        )}
        {canSwitch && <Button variant="plain" icon="swap-horizontal" label="Switch open house" onPress={openExit} />}
      </View>
      <IconButton icon="lock-closed" label="Exit kiosk" variant="onPhoto" onPress={openExit} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  status: { flex: 1, minHeight: MIN_TARGET_SIZE, alignItems: 'flex-start', justifyContent: 'center', gap: SPACING.sm },
  badge: { maxWidth: '100%', paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
