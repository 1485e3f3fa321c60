import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';

import useDiscardPrompt from './useDiscardPrompt';
import useExclusiveAction from './useExclusiveAction';
import useFeedback from './useFeedback';
import { useCollection, useRecord } from './useRecords';
import { useClock } from './useRuntime';
import useWrite from './useWrite';
import { generateId } from '../lib/ids';
import { formatOpenHouseList, listOpenHousesUsing } from '../lib/openHouseUsage';

/**
 * Holds the draft of a record that open houses refer to: a question set or an email template.
 *
 * - `idField` names both the route parameter and the open house's field.
 * - `buildDraft(record?)` returns the first draft.
 * - `isMissing` is true when the record did not exist on opening. `isDeletedElsewhere` is true when it was deleted
 *   since; the draft then stays, and saving creates a new record.
 */
export default function useRecordEditor({ collection, idField, putType, deleteType, buildDraft }) {
  const navigation = useNavigation();
  const { [idField]: recordId, returnTo } = useRoute().params ?? {};
  const record = useRecord(collection, recordId);
  const openHouses = useCollection('openHouses');
  const listings = useCollection('listings');
  const clock = useClock();
  const write = useWrite();
  const { confirm, showToast } = useFeedback();
  const [initialRecord] = useState(record);
  const [initialDraft] = useState(() => buildDraft(record));
  const [draft, setDraft] = useState(initialDraft);
  const [errors, setErrors] = useState({});
  const [isLeaving, setIsLeaving] = useState(false);
  const [newRecordId] = useState(generateId);
  const [, runAction] = useExclusiveAction();
  const allowLeave = useDiscardPrompt(JSON.stringify(draft) !== JSON.stringify(initialDraft));

  /** Also clears the errors of the changed fields. */
  function changeDraft(changes) {
    setDraft((current) => ({ ...current, ...changes }));
    setErrors((current) => Object.fromEntries(Object.entries(current).filter(([field]) => !(field in changes))));
  }

  async function writeRecord(mutation, successMessage) {
    setIsLeaving(true);
    const isStored = await write(mutation);
    setIsLeaving(isStored);
    if (isStored) {
      showToast(successMessage);
      allowLeave();
    }
    return isStored;
  }

  async function saveRecord(body, successMessage) {
    const savedId = record?.id ?? newRecordId;
    if (!(await writeRecord({ type: putType, recordId: savedId, body }, successMessage))) return;
    if (returnTo) navigation.popTo(returnTo, { [idField]: savedId }, { merge: true });
    else navigation.goBack();
  }

  /** Asks first. `usageMessage` introduces the list of the open houses that use the record. */
  async function deleteRecord({ title, usageMessage, retentionMessage, successMessage }) {
    const affectedOpenHouses = listOpenHousesUsing(openHouses, idField, recordId);
    const usage =
      affectedOpenHouses.length > 0
        ? `${usageMessage}\n${formatOpenHouseList(affectedOpenHouses, listings, clock.getTime())}`
        : 'No open house uses it.';
    const message = `${usage}\n\n${retentionMessage}`;
    if (!(await confirm({ title, message, icon: 'trash-outline', confirmLabel: 'Delete', isDestructive: true })))
      return;
    if (await writeRecord({ type: deleteType, recordId }, successMessage)) navigation.goBack();
  }

  return {
    initialRecord,
    isMissing: Boolean(recordId) && !initialRecord,
    isDeletedElsewhere: Boolean(initialRecord) && !record && !isLeaving,
    draft,
    errors,
    changeDraft,
    setErrors,
    saveRecord: (body, successMessage) => runAction('save', () => saveRecord(body, successMessage)),
    deleteRecord: (dialogText) => runAction('delete', () => deleteRecord(dialogText)),
  };
}
