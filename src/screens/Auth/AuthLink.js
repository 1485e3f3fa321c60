import { Pressable, StyleSheet } from 'react-native';

import AppText from '../../components/ui/AppText';
import { MIN_TARGET_SIZE } from '../../constants/theme';
import common from '../../styles/common';

/** A question and the link that answers it, as one target. */
export default function AuthLink({ question, label, onPress }) {
  return (
    <Pressable role="button" onPress={onPress} style={({ pressed }) => [styles.link, pressed && common.dimmed]}>
      <AppText color="textSecondary" style={common.centerText}>
        {question}{' '}
        <AppText variant="strong" color="accent">
          {label}
        </AppText>
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
