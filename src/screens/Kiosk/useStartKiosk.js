import { useNavigation } from '@react-navigation/native';

import useLockKiosk from './useLockKiosk';
import { useAgent } from '../../hooks/useAgent';
import useExclusiveAction from '../../hooks/useExclusiveAction';
import useFeedback from '../../hooks/useFeedback';
import { useClock } from '../../hooks/useRuntime';
import { isEarlyStart } from '../../lib/kiosk';
import { formatSchedule } from '../../lib/openHouse';

const buildEarlyStartDialog = (openHouse, now) => ({
  title: 'This open house hasn’t started',
  message: `${formatSchedule(openHouse, now)}. A practice run saves nothing, and ends by itself at the start time. Starting now makes it live and saves every sign-in.`,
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
  const [, runAction] = useExclusiveAction();

  async function runStartSteps(openHouse, mode) {
    const now = clock.getTime();
    const choice = isEarlyStart(openHouse, now) ? await showDialog(buildEarlyStartDialog(openHouse, now)) : 'start';
    if (!choice) return;
    const lock = { openHouseId: openHouse.id, mode, isPractice: choice === 'practice' };
    if (kioskPinHash) await enterKiosk(lock);
    else navigation.navigate('KioskPin', { lock });
  }

  return (openHouse, mode) => runAction('start', () => runStartSteps(openHouse, mode));
}
