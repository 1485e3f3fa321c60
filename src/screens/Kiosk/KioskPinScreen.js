import { useDispatch } from 'react-redux';

import NewPinEntry from './NewPinEntry';
import useLockKiosk, { PINNING_TIP } from './useLockKiosk';
import Banner from '../../components/ui/Banner';
import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';
import ScreenScrollView from '../../components/ui/ScreenScrollView';
import { useAgent } from '../../hooks/useAgent';
import useFeedback from '../../hooks/useFeedback';
import { useSyncEngine } from '../../hooks/useRuntime';
import useWrite from '../../hooks/useWrite';
import { cachePinHash } from '../../redux/actions/kioskActions';

/** Sets or changes the PIN. With the parameter `lock`, it then starts that kiosk. */
export default function KioskPinScreen({ navigation, route }) {
  const lock = route.params?.lock;
  const dispatch = useDispatch();
  const { agentId } = useSyncEngine();
  const hasPin = Boolean(useAgent().kioskPinHash);
  const { showToast } = useFeedback();
  const write = useWrite();
  const enterKiosk = useLockKiosk();

  async function savePin(kioskPinHash) {
    if (!(await write({ type: 'patchAccount', recordId: agentId, body: { kioskPinHash } }))) return;
    await dispatch(cachePinHash(kioskPinHash));
    navigation.goBack();
    if (lock) await enterKiosk(lock);
    else showToast('Kiosk PIN saved');
  }

  return (
    <Screen>
      <Header title="Kiosk PIN" subtitle={lock ? 'One step before you start' : 'The same on all your devices'} />
      <ScreenScrollView>
        <NewPinEntry title={hasPin ? 'Choose a new PIN' : 'Choose a 4-digit PIN'} onComplete={savePin} />
        {!lock && <Banner icon="lock-closed" message={PINNING_TIP} />}
      </ScreenScrollView>
    </Screen>
  );
}
