import { useRef, useState } from 'react';

import OptionSheet from '../../components/ui/OptionSheet';
import SelectField from '../../components/ui/SelectField';
import { useIsPremium } from '../../hooks/useAgent';
import useFeedback from '../../hooks/useFeedback';
import { useRecordsByOpenHouse } from '../../hooks/useRecords';
import { useClock } from '../../hooks/useRuntime';
import useWrite from '../../hooks/useWrite';
import { getListingStatus, LISTING_STATUSES } from '../../lib/listing';
import { planCancellation } from '../../lib/listingActivity';

const OPTIONS = LISTING_STATUSES.map(({ value, label, icon, tone }) => ({ value, label, icon, tone }));

/** Changes the status. Sold and off market come with an offer to cancel what is still planned. */
export default function ListingStatusField({ listing, openHouses }) {
  const write = useWrite();
  const clock = useClock();
  const isPremium = useIsPremium();
  const { confirm, showToast } = useFeedback();
  const visitorsByOpenHouse = useRecordsByOpenHouse('visitors') ?? new Map();
  const messagesByOpenHouse = useRecordsByOpenHouse('emailMessages') ?? new Map();
  const [isOpen, setIsOpen] = useState(false);
  const statusWrite = useRef(null);

  function changeStatus(status) {
    if (status === listing.status) return;
    const isSaved = write({ type: 'patchListing', recordId: listing.id, body: { status } });
    statusWrite.current = getListingStatus(status).isClosed ? isSaved : null;
  }

  async function offerCancellation() {
    const isClosed = statusWrite.current;
    statusWrite.current = null;
    if (!(await isClosed)) return;
    const now = clock.getTime();
    const plan = planCancellation({ openHouses, visitorsByOpenHouse, messagesByOpenHouse, isPremium, now });
    if (!plan) return;
    const isConfirmed = await confirm({
      title: 'Cancel what’s still planned?',
      message: plan.message,
      icon: 'calendar-outline',
      confirmLabel: 'Yes, cancel',
      cancelLabel: 'Keep as planned',
    });
    if (isConfirmed && (await write(...plan.writes))) showToast('Cancelled. Your leads are kept.');
  }

  return (
    <>
      <SelectField label="Status" value={getListingStatus(listing.status).label} onPress={() => setIsOpen(true)} />
      <OptionSheet
        title="Listing status"
        isVisible={isOpen}
        options={OPTIONS}
        value={listing.status}
        onChange={changeStatus}
        onClose={() => setIsOpen(false)}
        onHidden={offerCancellation}
      />
    </>
  );
}
