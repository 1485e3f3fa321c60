import { useRef } from 'react';
import DraggableFlatList from 'react-native-draggable-flatlist';

import common from '../styles/common';
import useListPadding from '../styles/useListPadding';

// Below a phone's scroll threshold the list does not scroll; from the browser's 15, the scroll view takes the drag.
const ACTIVATION_DISTANCE = 10;
const NO_ACTIVE_INDEX = -1;

/**
 * A list of records that are dragged by a ReorderHandle. It must be the screen's only scroller, so that a drag can
 * scroll it. `onMove(fromIndex, toIndex)` runs when a drag changes the order. Other props go to the list.
 */
export default function ReorderableList({ onMove, ...listProps }) {
  const listPadding = useListPadding();
  const dragValues = useRef(null);

  // The library resets its drag state only when the order changes. A stale translation keeps the next tap on a
  // handle from ending, which blocks scrolling; a stale index offsets the next drag by the distance scrolled since.
  const resetTranslation = () => dragValues.current.touchTranslate.set(0);

  function finishDrag({ from, to }) {
    if (from === to) dragValues.current.activeIndexAnim.set(NO_ACTIVE_INDEX);
    else if (from !== NO_ACTIVE_INDEX && to !== NO_ACTIVE_INDEX) onMove(from, to);
  }

  return (
    <DraggableFlatList
      keyExtractor={getRecordId}
      activationDistance={ACTIVATION_DISTANCE}
      onAnimValInit={(values) => (dragValues.current = values)}
      onDragBegin={resetTranslation}
      onDragEnd={finishDrag}
      keyboardShouldPersistTaps="handled"
      containerStyle={common.fill}
      style={common.fill}
      contentContainerStyle={listPadding}
      {...listProps}
    />
  );
}

const getRecordId = (record) => record.id;
