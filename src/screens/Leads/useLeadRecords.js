import { useMemo } from 'react';

import { useCollection, useQuestionIndex } from '../../hooks/useRecords';

/** Returns the collections that describe a visitor, as Maps by id, or undefined while they load. */
export default function useLeadRecords() {
  const openHouses = useCollection('openHouses');
  const listings = useCollection('listings');
  const questionSets = useCollection('questionSets');
  const emailMessages = useCollection('emailMessages');
  const questions = useQuestionIndex();

  return useMemo(
    () => emailMessages && { openHouses, listings, questionSets, questions, emailMessages },
    [emailMessages, listings, openHouses, questions, questionSets],
  );
}
