import { useMemo } from 'react';

import { useIsPremium } from '../../hooks/useAgent';
import { useCollection, useQuestionIndex, useRecord, useRecordsByOpenHouse } from '../../hooks/useRecords';

/** Returns the input of summarizeFollowUps, without `now`; undefined until its records have loaded. */
export default function useFollowUpInput(openHouse) {
  const visitorsByOpenHouse = useRecordsByOpenHouse('visitors');
  const messagesByOpenHouse = useRecordsByOpenHouse('emailMessages');
  const suppressions = useCollection('suppressions');
  const questions = useQuestionIndex();
  const hasTemplate = Boolean(useRecord('emailTemplates', openHouse.templateId));
  const isPremium = useIsPremium();
  const suppressedAddresses = useMemo(
    () => suppressions && new Set([...suppressions.values()].map((suppression) => suppression.email)),
    [suppressions],
  );

  if (!visitorsByOpenHouse || !messagesByOpenHouse || !suppressedAddresses) return undefined;
  return {
    openHouse,
    visitors: visitorsByOpenHouse.get(openHouse.id) ?? [],
    messages: messagesByOpenHouse.get(openHouse.id) ?? [],
    suppressedAddresses,
    questions,
    hasTemplate,
    isPremium,
  };
}
