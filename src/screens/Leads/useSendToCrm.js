import { useNavigation } from '@react-navigation/native';

import { useIsPremium } from '../../hooks/useAgent';
import useFeedback from '../../hooks/useFeedback';
import { useApi, useSyncEngine } from '../../hooks/useRuntime';
import { describeError } from '../../lib/errorMessages';

/** Returns `sendToCrm(visitorId)`. The server sends its own copy, so the visitor's edits are uploaded first. */
export default function useSendToCrm() {
  const navigation = useNavigation();
  const api = useApi();
  const engine = useSyncEngine();
  const isPremium = useIsPremium();
  const { showToast } = useFeedback();

  const hasUnsentEdits = (visitorId) => engine.getView('visitors').get(visitorId)?.syncState !== undefined;

  return async function sendToCrm(visitorId) {
    if (!isPremium) return navigation.navigate('Paywall', { reason: 'crm' });
    if (hasUnsentEdits(visitorId)) await engine.syncNow();
    if (hasUnsentEdits(visitorId)) {
      return showToast(
        'Not sent: this lead’s latest changes haven’t uploaded yet. Try again once they have.',
        'danger',
      );
    }
    try {
      await api.request('POST', `/visitors/${visitorId}/crm-delivery`);
      return showToast('On its way to your CRM');
    } catch (error) {
      return showToast(`Not sent. ${describeError(error)}`, 'danger');
    }
  };
}
