import { StyleSheet, View } from 'react-native';

import AppText from '../../components/ui/AppText';
import { SPACING } from '../../constants/theme';

/** A label over a value that is never truncated. `quote` is wording that the visitor saw. */
export default function DetailRow({ label, text, quote }) {
  return (
    <View accessible style={styles.row}>
      <AppText variant="secondary">{label}</AppText>
      {text ? (
        <AppText variant="strong" selectable>
          {text}
        </AppText>
      ) : null}
      {quote ? <AppText selectable>“{quote}”</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: SPACING.md - 2 },
});
