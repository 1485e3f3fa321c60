import { useMemo, useState } from 'react';

import { KioskContext } from './useKiosk';
import useNow from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecords';
import { usePublicUrl } from '../../hooks/useSyncStatus';
import { getPracticeState, getQrCodeProblem } from '../../lib/kiosk';
import { getSignInUrl } from '../../lib/openHouse';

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
  const publicUrl = usePublicUrl();
  const currentOpenHouse = useRecord('openHouses', lock.openHouseId);
  const openHouse = useRetainedRecord(currentOpenHouse, lock.openHouseId);
  const listing = useRetainedRecord(useRecord('listings', openHouse?.listingId), openHouse?.listingId);
  const questions = useRecord('questionSets', openHouse?.questionSetId)?.questions ?? NO_QUESTIONS;
  const practiceState = getPracticeState(lock, openHouse, now);
  const qrCodeProblem = getQrCodeProblem(currentOpenHouse, now);
  const signInUrl = qrCodeProblem ? undefined : getSignInUrl(openHouse, publicUrl);

  const kiosk = useMemo(
    () => ({ lock, openHouse, listing, questions, practiceState, qrCodeProblem, signInUrl }),
    [listing, lock, openHouse, practiceState, qrCodeProblem, questions, signInUrl],
  );

  return <KioskContext value={kiosk}>{children}</KioskContext>;
}
