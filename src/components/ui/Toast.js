import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from './AppText';
import Card from './Card';
import IconTile from './IconTile';
import { GUTTER, SPACING } from '../../constants/theme';
import common from '../../styles/common';

const ICONS = { success: 'checkmark', info: 'information', warning: 'warning-outline', danger: 'alert' };

/** Shown through useFeedback. */
export default function Toast({ message, tone }) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.container, { top: insets.top + SPACING.sm }]}>
      <Card role="status" style={[common.row, styles.card]}>
        <IconTile icon={ICONS[tone]} tone={tone} size={32} />
        <AppText variant="strong" style={common.grow}>
          {message}
        </AppText>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: GUTTER, right: GUTTER, alignItems: 'center', pointerEvents: 'none' },
  card: { width: '100%', maxWidth: 480 },
});
