import { useScrollToTop } from '@react-navigation/native';
import { memo, useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import DayHeading from './DayHeading';
import LeadCard from './LeadCard';
import { SPACING } from '../../constants/theme';
import useRefresh from '../../hooks/useRefresh';
import { insertDayHeadings } from '../../lib/leadRows';
import useListPadding from '../../styles/useListPadding';

// The rows that fill a tablet, and the number of screen heights that stay mounted.
const INITIAL_ROW_COUNT = 14;
const WINDOW_SIZE = 9;

export default memo(LeadList);

/** The rows under a heading for each day. A change of `scrollKey` returns to the top. */
function LeadList({ rows, scrollKey }) {
  const listRef = useRef(null);
  const items = useMemo(() => insertDayHeadings(rows), [rows]);
  const listPadding = useListPadding();
  const refreshProps = useRefresh();

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);

  return (
    <FlatList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={listPadding}
      {...refreshProps}
    />
  );
}

const getItemKey = (item) => item.id;

function renderItem({ item }) {
  return (
    <View style={styles.item}>
      {item.isHeading ? (
        <DayHeading time={item.time} timeZone={item.timeZone} />
      ) : (
        <LeadCard row={item} variant="all" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACING.md - 2 },
});
