import { StyleSheet, Switch, View } from 'react-native';

import AppText from './AppText';
import { MIN_TARGET_SIZE } from '../../constants/theme';
import common from '../../styles/common';
import { useTheme } from '../../styles/useTheme';

export default function SwitchRow({ label, description, value, onValueChange, disabled }) {
  const { colors } = useTheme();

  return (
    <View style={[common.row, styles.row]}>
      <View style={common.grow}>
        <AppText variant="strong">{label}</AppText>
        {description ? <AppText variant="secondary">{description}</AppText> : null}
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onValueChange}
        disabled={disabled}
        trackColor={{ false: colors.outline, true: colors.primary }}
        thumbColor={colors.onPhoto}
        activeThumbColor={colors.onPhoto}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE },
});
