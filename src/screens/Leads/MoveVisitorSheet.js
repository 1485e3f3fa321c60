import useOpenHouseOptions from './useOpenHouseOptions';
import OptionSheet from '../../components/ui/OptionSheet';
import useFeedback from '../../hooks/useFeedback';
import { useCollection } from '../../hooks/useRecords';
import useWrite from '../../hooks/useWrite';
import { formatCount } from '../../lib/text';

/** Moves the visitors of `visitorIds` to the open house that the agent picks. */
export default function MoveVisitorSheet({ visitorIds, isVisible, onClose }) {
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

  return (
    <OptionSheet
      isVisible={isVisible}
      title="Move to another open house"
      subtitle={
        options.length > 0 ? 'Answers, rating and notes move too.' : 'There is no other one yet. Create it first.'
      }
      options={options}
      onChange={moveVisitors}
      onClose={onClose}
    />
  );
}
