import useKiosk from './useKiosk';
import useNow from '../../hooks/useNow';
import { useCollection } from '../../hooks/useRecords';
import { listSwitchTargets } from '../../lib/kiosk';

/** Returns the live open houses once the kiosk's own has ended or was deleted. */
export default function useSwitchTargets() {
  return listSwitchTargets(useCollection('openHouses'), useKiosk().lock.openHouseId, useNow());
}
