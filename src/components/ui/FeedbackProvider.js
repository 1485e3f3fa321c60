import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';

import FeedbackHost, { FeedbackStateContext } from './FeedbackHost';
import { FeedbackContext } from '../../hooks/useFeedback';
import common from '../../styles/common';

const TOAST_DURATION_MS = 2_500;
const FAILURE_TOAST_DURATION_MS = 5_000;

/** Holds the toast and the dialog that useFeedback shows. */
export default function FeedbackProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [dialogs, setDialogs] = useState([]);
  const [hostIds, setHostIds] = useState([]);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.tone === 'danger' ? FAILURE_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const feedback = useMemo(() => {
    const showDialog = (options) =>
      new Promise((resolve) => {
        const onChoose = (value) => {
          setDialogs((current) => current.filter((dialog) => dialog.onChoose !== onChoose));
          resolve(value);
        };
        Keyboard.dismiss();
        setDialogs((current) => [...current, { ...options, onChoose }]);
      });
    const confirm = async ({ confirmLabel, cancelLabel = 'Cancel', isDestructive = false, ...options }) => {
      const actions = [{ label: confirmLabel, value: true }, { label: cancelLabel }];
      return (await showDialog({ tone: isDestructive ? 'danger' : 'info', ...options, actions })) === true;
    };
    return { showDialog, confirm, showToast: (message, tone = 'success') => setToast({ message, tone }) };
  }, []);

  const state = useMemo(
    () => ({ toast, dialog: dialogs[0], topHostId: hostIds.at(-1), setHostIds }),
    [dialogs, hostIds, toast],
  );

  return (
    <FeedbackContext value={feedback}>
      <FeedbackStateContext value={state}>
        <View
          style={common.fill}
          collapsable={false}
          importantForAccessibility={state.dialog ? 'no-hide-descendants' : 'auto'}
        >
          {children}
        </View>
        <FeedbackHost isRoot />
      </FeedbackStateContext>
    </FeedbackContext>
  );
}
