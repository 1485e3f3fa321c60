import { useMemo } from 'react';

import useNow from '../../hooks/useNow';
import { useCollection } from '../../hooks/useRecords';
import { getStreet } from '../../lib/listing';
import { formatSchedule } from '../../lib/openHouse';

/** Returns each open house as `{ value, label, description }`, the nearest in time first. */
export default function useOpenHouseOptions() {
  const openHouses = useCollection('openHouses');
  const listings = useCollection('listings');
  const now = useNow();

  return useMemo(() => {
    const getDistance = (openHouse) => Math.abs(Date.parse(openHouse.startsAt) - now);
    return [...openHouses.values()]
      .sort((first, second) => getDistance(first) - getDistance(second))
      .map((openHouse) => ({
        value: openHouse.id,
        label: getStreet(listings.get(openHouse.listingId)),
        description: formatSchedule(openHouse, now),
      }));
  }, [listings, now, openHouses]);
}
