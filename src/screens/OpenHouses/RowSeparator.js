import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';

export default function RowSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  separator: { height: SPACING.md },
});
