import { useMemo, useState } from 'react';

import { KioskContext } from './useKiosk';
import useNow from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecords';
import { getQrCodeProblem, isPracticeRun } from '../../lib/kiosk';

const NO_QUESTIONS = [];

/** Keeps returning a record after its deletion, so that the form does not change under a visitor. */
function useRetainedRecord(record, recordId) {
  const [retainedRecord, setRetainedRecord] = useState(record);
  if (record && record !== retainedRecord) setRetainedRecord(record);
  return record ?? (retainedRecord?.id === recordId ? retainedRecord : undefined);
}

/** Provides useKiosk. It reads no visitor. */
export default function KioskProvider({ lock, children }) {
  const now = useNow();
  const currentOpenHouse = useRecord('openHouses', lock.openHouseId);
  const openHouse = useRetainedRecord(currentOpenHouse, lock.openHouseId);
  const listing = useRetainedRecord(useRecord('listings', openHouse?.listingId), openHouse?.listingId);
  const questions = useRecord('questionSets', openHouse?.questionSetId)?.questions ?? NO_QUESTIONS;
  const isPractice = isPracticeRun(lock, openHouse, now);
  const qrCodeProblem = getQrCodeProblem(currentOpenHouse, now);

  const kiosk = useMemo(
    () => ({ lock, openHouse, listing, questions, isPractice, qrCodeProblem }),
    [isPractice, listing, lock, openHouse, qrCodeProblem, questions],
  );

  return <KioskContext value={kiosk}>{children}</KioskContext>;
}
