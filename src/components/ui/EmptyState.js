import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import IconTile from './IconTile';
import { SPACING } from '../../constants/theme';
import common from '../../styles/common';

/** For an empty list, no search results or an error. `children` is the action. */
export default function EmptyState({ icon, tone, title, message, children }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={96} isRound />
      <AppText variant="figure" role="heading" style={common.centerText}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md, padding: SPACING.xxl },
  message: { maxWidth: 300, marginBottom: SPACING.xs, textAlign: 'center' },
});
