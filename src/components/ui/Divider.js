import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../styles/useTheme';

export default function Divider() {
  return <View style={useThemedStyles(createStyles).divider} />;
}

const createStyles = ({ colors }) => StyleSheet.create({ divider: { height: 1, backgroundColor: colors.divider } });
