import ListRow from '../../components/ui/ListRow';
import useNow from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecords';
import { getStreet } from '../../lib/listing';
import { formatSchedule } from '../../lib/openHouse';

export default function SwitchTargetRow({ openHouse, onPress }) {
  const listing = useRecord('listings', openHouse.listingId);

  return (
    <ListRow
      icon="swap-horizontal"
      tone="success"
      label={`Switch to ${getStreet(listing)}`}
      description={formatSchedule(openHouse, useNow())}
      onPress={onPress}
    />
  );
}
