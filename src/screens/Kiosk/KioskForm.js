import * as Haptics from 'expo-haptics';
import { useCallback, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';

import AbandonmentWarning, { WARNING_DURATION_MS } from './AbandonmentWarning';
import KioskLayout from './KioskLayout';
import PracticeNotice from './PracticeNotice';
import useIdleTimer from './useIdleTimer';
import useKiosk from './useKiosk';
import useSaveVisitor from './useSaveVisitor';
import SignInForm from '../../components/SignInForm';
import common from '../../styles/common';

const ABANDONMENT_TIMEOUT_MS = 60_000;
const SAVE_FAILURE_MESSAGE = 'Not saved: this device is out of space. Please tell the host, then try again.';

/** One visitor's form. `onSaved({ firstName, practiceState })` runs only once the visitor is durable. */
export default function KioskForm({ onSaved, onAbandoned }) {
  const { lock, openHouse, questions } = useKiosk();
  const saveVisitor = useSaveVisitor();
  const layout = useRef(null);
  const isTouched = useRef(false);
  const isEdited = useRef(false);
  const [hasWarning, setHasWarning] = useState(false);
  const [submitError, setSubmitError] = useState();

  const restartTimer = useIdleTimer(ABANDONMENT_TIMEOUT_MS - WARNING_DURATION_MS, () => {
    if (isEdited.current) {
      Keyboard.dismiss();
      setHasWarning(true);
    } else if (isTouched.current || lock.mode !== 'form') {
      // Nothing was typed, but the form may be scrolled or under the country picker.
      onAbandoned();
    }
  });

  const recordEdit = useCallback(() => {
    isEdited.current = true;
    restartTimer();
  }, [restartTimer]);

  function recordTouch() {
    isTouched.current = true;
    restartTimer();
  }

  function dismissWarning() {
    setHasWarning(false);
    restartTimer();
  }

  async function submitVisitor(values) {
    setSubmitError(undefined);
    try {
      const { practiceState } = await saveVisitor(values);
      Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      onSaved({ firstName: values.firstName, practiceState });
    } catch (error) {
      console.warn('Storing a visitor failed', error);
      setSubmitError(SAVE_FAILURE_MESSAGE);
    }
  }

  return (
    <View style={common.fill} onTouchStart={recordTouch}>
      <KioskLayout ref={layout} isCovered={hasWarning}>
        <SignInForm
          questions={questions}
          notice={openHouse?.notice}
          defaultCountry={openHouse?.phoneCountry}
          submitError={submitError}
          isPaused={hasWarning}
          onSubmit={submitVisitor}
          onInvalid={(view) => layout.current.scrollToView(view)}
          onEdit={recordEdit}
        >
          <PracticeNotice variant="banner" />
        </SignInForm>
      </KioskLayout>
      {hasWarning && <AbandonmentWarning onContinue={dismissWarning} onClear={onAbandoned} />}
    </View>
  );
}
