import { useState } from 'react';
import { useDispatch } from 'react-redux';

import ExitSummary from './ExitSummary';
import NewPinEntry from './NewPinEntry';
import PinCheck from './PinCheck';
import PinResetForm from './PinResetForm';
import useIdleTimer from './useIdleTimer';
import useKiosk from './useKiosk';
import useLockKiosk from './useLockKiosk';
import useSwitchTargets from './useSwitchTargets';
import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';
import ScreenScrollView from '../../components/ui/ScreenScrollView';
import { useUnsentVisitorCount } from '../../hooks/useSyncStatus';
import { MINUTE_MS } from '../../lib/time';
import { unlockKiosk } from '../../redux/actions/kioskActions';

const STEPS = {
  pin: { title: 'Exit kiosk', idleTimeoutMs: MINUTE_MS },
  newPin: { title: 'Reset PIN', idleTimeoutMs: MINUTE_MS },
  // The agent may be waiting for an email.
  credential: { title: 'Reset PIN', idleTimeoutMs: 10 * MINUTE_MS },
  // The PIN has been accepted, so this step must not stay open for a visitor.
  summary: { title: 'Before you go', idleTimeoutMs: MINUTE_MS / 2 },
};

/** The PIN, its reset and the exit. Left idle, it returns to the kiosk. */
export default function KioskExitScreen({ navigation }) {
  const dispatch = useDispatch();
  const { lock } = useKiosk();
  const enterKiosk = useLockKiosk();
  const unsentCount = useUnsentVisitorCount();
  const switchTargets = useSwitchTargets();
  const [step, setStep] = useState('pin');
  const [newPinHash, setNewPinHash] = useState(null);
  const restartTimer = useIdleTimer(STEPS[step].idleTimeoutMs, () => navigation.goBack());

  const exitKiosk = () => dispatch(unlockKiosk());

  function handleAuthorization() {
    if (unsentCount > 0 || switchTargets.length > 0) setStep('summary');
    else exitKiosk();
  }

  function confirmNewPin(pinHash) {
    setNewPinHash(pinHash);
    setStep('credential');
  }

  async function switchOpenHouse(openHouse) {
    navigation.popToTop();
    await enterKiosk({ openHouseId: openHouse.id, mode: lock.mode, isPractice: false });
  }

  return (
    <Screen>
      <Header variant="close" title={STEPS[step].title} />
      <ScreenScrollView onTouchStart={restartTimer}>
        {step === 'pin' && <PinCheck onAccepted={handleAuthorization} onForgotten={() => setStep('newPin')} />}
        {step === 'newPin' && <NewPinEntry title="Choose a new PIN" onComplete={confirmNewPin} />}
        {step === 'credential' && <PinResetForm pinHash={newPinHash} onReset={handleAuthorization} />}
        {step === 'summary' && (
          <ExitSummary
            unsentCount={unsentCount}
            switchTargets={switchTargets}
            onSwitch={switchOpenHouse}
            onExit={exitKiosk}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
