import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import { SPACING } from '../../constants/theme';
import common from '../../styles/common';

export default function FieldError({ message }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View role="alert" accessible style={styles.row}>
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText variant="label" color="danger" style={common.grow}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
});
