import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import useLockKiosk from './useLockKiosk';
import { useAgent } from '../../hooks/useAgent';
import useFeedback from '../../hooks/useFeedback';
import { useClock } from '../../hooks/useRuntime';
import { isEarlyStart } from '../../lib/kiosk';
import { formatSchedule } from '../../lib/openHouse';

const buildEarlyStartDialog = (openHouse, now) => ({
  title: 'This open house hasn’t started',
  message: `${formatSchedule(openHouse, now)}. A practice run saves nothing. Starting now makes it live and saves every sign-in.`,
  icon: 'time-outline',
  actions: [
    { label: 'Practice run', value: 'practice' },
    { label: 'Start now', value: 'start', variant: 'tinted' },
    { label: 'Cancel' },
  ],
});

/** Returns `startKiosk(openHouse, mode)`, where `mode` is 'form', 'slideshow' or 'qrCode'. */
export default function useStartKiosk() {
  const navigation = useNavigation();
  const { kioskPinHash } = useAgent();
  const { showDialog } = useFeedback();
  const clock = useClock();
  const enterKiosk = useLockKiosk();
  const isStarting = useRef(false);

  async function runStartSteps(openHouse, mode) {
    const now = clock.getTime();
    const choice = isEarlyStart(openHouse, now) ? await showDialog(buildEarlyStartDialog(openHouse, now)) : 'start';
    if (!choice) return;
    const lock = { openHouseId: openHouse.id, mode, isPractice: choice === 'practice' };
    if (kioskPinHash) await enterKiosk(lock);
    else navigation.navigate('KioskPin', { lock });
  }

  return async function startKiosk(openHouse, mode = 'form') {
    if (isStarting.current) return;
    isStarting.current = true;
    await runStartSteps(openHouse, mode);
    isStarting.current = false;
  };
}
