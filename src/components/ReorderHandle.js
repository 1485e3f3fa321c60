import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Pressable, StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '../constants/theme';
import common from '../styles/common';
import Icon from './ui/Icon';

/** Starts the drag of a list row, and offers screen readers the moves that have a handler. */
export default function ReorderHandle({ label, onDrag, onMoveUp, onMoveDown }) {
  const actions = [
    onMoveUp && { name: 'moveUp', label: 'Move up' },
    onMoveDown && { name: 'moveDown', label: 'Move down' },
  ].filter(Boolean);

  function startDrag() {
    impactAsync(ImpactFeedbackStyle.Light);
    onDrag();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityActions={actions}
      onAccessibilityAction={({ nativeEvent }) => (nativeEvent.actionName === 'moveUp' ? onMoveUp : onMoveDown)?.()}
      delayPressIn={0}
      onPressIn={startDrag}
      style={[common.center, styles.handle]}
    >
      <Icon name="reorder-two" size={24} color="textSecondary" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: { width: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, alignSelf: 'stretch' },
});
