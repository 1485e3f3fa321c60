import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useAgent } from '../../hooks/useAgent';
import useDiscardPrompt from '../../hooks/useDiscardPrompt';
import useExclusiveAction from '../../hooks/useExclusiveAction';
import useNow from '../../hooks/useNow';
import { useCollection } from '../../hooks/useRecords';
import useWrite from '../../hooks/useWrite';
import { generateId } from '../../lib/ids';
import {
  buildDuplicateDraft,
  buildEditDraft,
  buildNewDraft,
  SUGGESTED_ID,
  validateDraft,
} from '../../lib/openHouseDraft';
import { getDeviceCountry } from '../../lib/phone';
import { exceedsOpenHouseLimit } from '../../lib/plan';
import { buildSuggestedQuestionSet, buildSuggestedTemplate } from '../../lib/suggestions';
import { getDeviceTimeZone } from '../../lib/time';

/** The route parameters in which another editor returns the record that it created. */
const RETURNED_FIELDS = ['listingId', 'questionSetId', 'templateId'];
const SUGGESTIONS = [
  { field: 'questionSetId', type: 'putQuestionSet', buildBody: buildSuggestedQuestionSet },
  { field: 'templateId', type: 'putEmailTemplate', buildBody: buildSuggestedTemplate },
];

/** Returns the writes that store the open house, after those of the suggestions that it uses. */
function buildWrites(recordId, draftBody) {
  const body = { ...draftBody, phoneCountry: draftBody.phoneCountry ?? getDeviceCountry() };
  const writes = [];
  for (const { field, type, buildBody } of SUGGESTIONS) {
    if (body[field] !== SUGGESTED_ID) continue;
    body[field] = generateId();
    writes.push({ type, recordId: body[field], body: buildBody() });
  }
  return [...writes, { type: 'putOpenHouse', recordId, body }];
}

/** Holds the editor's state. `params` are the route's. */
export default function useOpenHouseForm(params) {
  const navigation = useNavigation();
  const write = useWrite();
  const agent = useAgent();
  const now = useNow();
  const openHouses = useCollection('openHouses');
  const collections = {
    listings: useCollection('listings'),
    questionSets: useCollection('questionSets'),
    emailTemplates: useCollection('emailTemplates'),
  };
  const stored = openHouses.get(params.openHouseId);

  const [recordId] = useState(() => params.openHouseId ?? generateId());
  const [initialDraft] = useState(() => {
    if (stored) return buildEditDraft(stored);
    if (openHouses.has(params.duplicateOfId)) return buildDuplicateDraft(openHouses.get(params.duplicateOfId), now);
    return buildNewDraft({
      ...collections,
      openHouses,
      listingId: params.listingId,
      timeZone: getDeviceTimeZone(),
      now,
    });
  });
  const [draft, setDraft] = useState(initialDraft);
  const [appliedParams, setAppliedParams] = useState(params);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [, runAction] = useExclusiveAction();
  const allowLeave = useDiscardPrompt(JSON.stringify(draft) !== JSON.stringify(initialDraft));
  const updateDraft = (changes) => setDraft((current) => ({ ...current, ...changes }));

  const returnedField = RETURNED_FIELDS.find((field) => params[field] && params[field] !== appliedParams[field]);
  if (returnedField) {
    setAppliedParams(params);
    updateDraft({ [returnedField]: params[returnedField] });
  }

  const { body, errors } = validateDraft(draft, collections);
  const openHouse = { ...stored, ...body, id: recordId };
  const isOverLimit = exceedsOpenHouseLimit({ agent, openHouses, openHouse, now });

  async function storeOpenHouse() {
    if (!(await write(...buildWrites(recordId, body)))) return;
    allowLeave();
    if (stored) navigation.goBack();
    else navigation.replace('OpenHouseDetail', { openHouseId: recordId });
  }

  /** Resolves to the name of the first invalid field, when there is one. */
  async function saveDraft() {
    setHasSubmitted(true);
    const invalidField = Object.keys(errors).find((field) => errors[field]);
    if (invalidField) return invalidField;
    if (isOverLimit) navigation.navigate('Paywall', { reason: 'openHouseLimit' });
    else await runAction('save', storeOpenHouse);
    return undefined;
  }

  return { draft, openHouse, errors: hasSubmitted ? errors : {}, isOverLimit, updateDraft, saveDraft };
}
