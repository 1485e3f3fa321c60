import * as Haptics from 'expo-haptics';
import { useCallback, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';

import AbandonmentWarning, { WARNING_DURATION_MS } from './AbandonmentWarning';
import KioskLayout from './KioskLayout';
import useIdleTimer from './useIdleTimer';
import useKiosk from './useKiosk';
import useSaveVisitor from './useSaveVisitor';
import SignInForm from '../../components/SignInForm';
import common from '../../styles/common';

const ABANDONMENT_TIMEOUT_MS = 60_000;
const SAVE_FAILURE_MESSAGE = 'Not saved: this device is out of space. Please tell the host, then try again.';

/** One visitor's form. `onSaved({ firstName, isPractice })` runs only once the visitor is durable. */
export default function KioskForm({ onSaved, onAbandoned }) {
  const { lock, openHouse, questions } = useKiosk();
  const saveVisitor = useSaveVisitor();
  const layout = useRef(null);
  const isEdited = useRef(false);
  const [hasWarning, setHasWarning] = useState(false);
  const [submitError, setSubmitError] = useState();

  const restartTimer = useIdleTimer(ABANDONMENT_TIMEOUT_MS - WARNING_DURATION_MS, () => {
    if (isEdited.current) {
      Keyboard.dismiss();
      setHasWarning(true);
    } else if (lock.mode !== 'form') {
      onAbandoned();
    }
  });

  const recordEdit = useCallback(() => {
    isEdited.current = true;
    restartTimer();
  }, [restartTimer]);

  function dismissWarning() {
    setHasWarning(false);
    restartTimer();
  }

  async function submitVisitor(values) {
    setSubmitError(undefined);
    try {
      const { isPractice } = await saveVisitor(values);
      Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      onSaved({ firstName: values.firstName, isPractice });
    } catch (error) {
      console.warn('Storing a visitor failed', error);
      setSubmitError(SAVE_FAILURE_MESSAGE);
    }
  }

  return (
    <View style={common.fill} onTouchStart={restartTimer}>
      <KioskLayout ref={layout}>
        <SignInForm
          questions={questions}
          notice={openHouse?.notice}
          defaultCountry={openHouse?.phoneCountry}
          submitError={submitError}
          isPaused={hasWarning}
          onSubmit={submitVisitor}
          onInvalid={(view) => layout.current.scrollToView(view)}
          onEdit={recordEdit}
        />
      </KioskLayout>
      {hasWarning && <AbandonmentWarning onContinue={dismissWarning} onClear={onAbandoned} />}
    </View>
  );
}
