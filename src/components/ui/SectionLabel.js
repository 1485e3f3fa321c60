import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { SPACING } from '../../constants/theme';
import common from '../../styles/common';

export default function SectionLabel({ label, note, style }) {
  return (
    <View style={[styles.row, style]}>
      <AppText variant="section" role="heading" style={common.shrink}>
        {label}
      </AppText>
      {note ? (
        <AppText variant="secondary" style={common.shrink}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
  },
});
