import useOpenHouseActions from './useOpenHouseActions';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import useNow from '../../hooks/useNow';
import { getAutomaticEndTime } from '../../lib/openHouse';
import { formatMoment } from '../../lib/time';

/** Offers to end a live open house once its end time has passed. */
export default function EndReminderBanner({ openHouse }) {
  const now = useNow();
  const { endOpenHouse } = useOpenHouseActions(openHouse);
  if (now < Date.parse(openHouse.endsAt)) return null;

  const moment = formatMoment(getAutomaticEndTime(openHouse), openHouse.timeZone, now);
  return (
    <Banner icon="flag" message={`Finished for the day? This open house ends by itself ${moment}.`}>
      <Button label="End now" variant="plain" disabled={!endOpenHouse} onPress={endOpenHouse} />
    </Banner>
  );
}
