import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import useOpenHouseOptions from './useOpenHouseOptions';
import Button from '../../components/ui/Button';
import OptionSheet from '../../components/ui/OptionSheet';
import useFeedback from '../../hooks/useFeedback';
import { useCollection } from '../../hooks/useRecords';
import useWrite from '../../hooks/useWrite';
import { formatCount } from '../../lib/text';

/** Moves the visitors of `visitorIds` to the open house that the agent picks. */
export default function MoveVisitorSheet({ visitorIds, isVisible, onClose }) {
  const navigation = useNavigation();
  const isEditorRequested = useRef(false);
  const visitors = useCollection('visitors');
  const write = useWrite();
  const { showToast } = useFeedback();
  const currentIds = new Set(visitorIds.map((visitorId) => visitors?.get(visitorId)?.openHouseId));
  const options = useOpenHouseOptions().filter(({ value }) => currentIds.size > 1 || !currentIds.has(value));

  async function moveVisitors(openHouseId) {
    const writes = visitorIds.map((recordId) => ({ type: 'patchVisitor', recordId, body: { openHouseId } }));
    const { label } = options.find(({ value }) => value === openHouseId);
    if (await write(...writes)) showToast(`Moved ${formatCount(visitorIds.length, 'visitor')} to ${label}`);
  }

  function requestEditor() {
    isEditorRequested.current = true;
    onClose();
  }

  function openRequestedEditor() {
    if (isEditorRequested.current) navigation.navigate('OpenHouseEditor');
    isEditorRequested.current = false;
  }

  return (
    <OptionSheet
      isVisible={isVisible}
      title="Move to another open house"
      subtitle={options.length > 0 ? 'Answers, rating and notes move too.' : 'There’s no other one yet.'}
      options={options}
      onChange={moveVisitors}
      onClose={onClose}
      onHidden={openRequestedEditor}
      footer={options.length === 0 && <Button label="New open house" icon="add" onPress={requestEditor} />}
    />
  );
}
