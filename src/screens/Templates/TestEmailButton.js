import { StyleSheet, View } from 'react-native';

import useTestEmail from './useTestEmail';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import FieldError from '../../components/ui/FieldError';
import { SPACING } from '../../constants/theme';
import { useAgent } from '../../hooks/useAgent';
import common from '../../styles/common';

/** `validateDraft()` returns the template to send, or undefined when it has errors. */
export default function TestEmailButton({ validateDraft }) {
  const { email } = useAgent();
  const { sendTestEmail, isSending, errorMessage } = useTestEmail();

  function sendDraft() {
    const template = validateDraft();
    if (template) sendTestEmail(template);
  }

  return (
    <View style={styles.container}>
      <Button label="Send me a test" icon="paper-plane-outline" isBusy={isSending} onPress={sendDraft} />
      <FieldError message={errorMessage} />
      <AppText variant="secondary" style={common.centerText}>
        Goes only to {email}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
