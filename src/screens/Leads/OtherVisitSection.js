import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import Button from '../../components/ui/Button';
import ListRow from '../../components/ui/ListRow';
import RowGroup from '../../components/ui/RowGroup';
import SectionLabel from '../../components/ui/SectionLabel';
import useNow from '../../hooks/useNow';
import { getLocation } from '../../lib/leadRows';
import { getFullName, joinDetails } from '../../lib/text';
import { compareNewestFirst, formatDateTime } from '../../lib/time';

const PAGE_SIZE = 10;

/** `visits` is from listOtherVisits. */
export default function OtherVisitSection({ visits, records }) {
  const navigation = useNavigation();
  const now = useNow();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const visibleVisits = [...visits].sort(compareNewestFirst).slice(0, visibleCount);

  if (visits.length === 0) return null;
  return (
    <>
      <SectionLabel label="Other visits" note="Same email or phone" />
      <RowGroup>
        {visibleVisits.map((visit) => {
          const { street, timeZone } = getLocation(records.openHouses.get(visit.openHouseId), records.listings);
          return (
            <ListRow
              key={visit.id}
              icon="home-outline"
              label={street}
              description={joinDetails(formatDateTime(visit.createdAt, timeZone, now), getFullName(visit))}
              onPress={() => navigation.push('LeadDetail', { visitorId: visit.id })}
            />
          );
        })}
      </RowGroup>
      {visits.length > visibleCount && (
        <Button label="Show more visits" variant="text" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
    </>
  );
}
