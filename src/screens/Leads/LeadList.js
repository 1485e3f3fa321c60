import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import DayHeading from './DayHeading';
import LeadCard from './LeadCard';
import ListCell from '../../components/ListCell';
import { SPACING } from '../../constants/theme';
import useRefresh from '../../hooks/useRefresh';
import { insertDayHeadings } from '../../lib/leadRows';
import useListPadding from '../../styles/useListPadding';

// With the default, a lead that arrives at the top would be inserted out of view.
const VISIBLE_CONTENT_POSITION = { disabled: true };

export default memo(LeadList);

/** The rows under a heading for each day. A change of `scrollKey` returns to the top. */
function LeadList({ rows, scrollKey }) {
  const listRef = useRef(null);
  const items = useMemo(() => insertDayHeadings(rows), [rows]);
  const listPadding = useListPadding();
  const refreshProps = useRefresh();

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [scrollKey]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={listPadding}
      {...refreshProps}
    />
  );
}

const getItemKey = (item) => item.id;
const getItemType = (item) => (item.isHeading ? 'heading' : 'lead');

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
