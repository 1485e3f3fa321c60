import { useDispatch } from 'react-redux';

import { useAgent } from '../../hooks/useAgent';
import useExclusiveAction from '../../hooks/useExclusiveAction';
import useFeedback from '../../hooks/useFeedback';
import { useHasPendingPurchase } from '../../hooks/usePurchaseQueue';
import { useSyncEngine } from '../../hooks/useRuntime';
import { formatUnsentItems } from '../../lib/syncSummary';
import { logOut } from '../../redux/actions/sessionActions';

function describeSignOut(unsentItems, email) {
  if (!unsentItems) {
    return { title: 'Sign out?', message: 'Everything is saved in your account.', confirmLabel: 'Sign out' };
  }
  return {
    tone: 'warning',
    title: 'Sign out before everything uploads?',
    message: `Not uploaded yet: ${unsentItems}. That stays on this device, and uploads when you sign in here again as ${email}.`,
    confirmLabel: 'Sign out anyway',
  };
}

/** Returns `signOut`, which first says what has not uploaded. */
export default function useSignOut() {
  const dispatch = useDispatch();
  const engine = useSyncEngine();
  const { email } = useAgent();
  const hasPendingPurchase = useHasPendingPurchase();
  const { confirm } = useFeedback();
  const [, runAction] = useExclusiveAction();

  return () =>
    runAction('signOut', async () => {
      const dialog = describeSignOut(formatUnsentItems(engine.getStatus().mutations, hasPendingPurchase), email);
      if (await confirm({ icon: 'log-out-outline', ...dialog })) await dispatch(logOut());
    });
}
