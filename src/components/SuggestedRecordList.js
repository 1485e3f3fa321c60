import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import FirstSyncState from './FirstSyncState';
import Button from './ui/Button';
import EmptyState from './ui/EmptyState';
import ScreenScrollView from './ui/ScreenScrollView';
import { SPACING } from '../constants/theme';
import useRefresh from '../hooks/useRefresh';
import useWrite from '../hooks/useWrite';
import { generateId } from '../lib/ids';
import { compareNewestFirst } from '../lib/time';
import useListPadding from '../styles/useListPadding';

/**
 * Lists the Map `records`, newest first. While it is empty, one tap stores a suggested record.
 * `suggestion` is `{ label, type, buildBody }`, where `type` is a mutation type.
 */
export default function SuggestedRecordList({ records, renderItem, header, emptyState, suggestion, onCreate }) {
  const write = useWrite();
  const listPadding = useListPadding();
  const refreshProps = useRefresh();
  const [suggestionId, setSuggestionId] = useState(generateId);
  const rows = useMemo(() => [...records.values()].sort(compareNewestFirst), [records]);

  // Both taps of a double tap write the same id. The id of a deleted record cannot be used again.
  if (records.has(suggestionId)) setSuggestionId(generateId());
  const addSuggestion = () => write({ type: suggestion.type, recordId: suggestionId, body: suggestion.buildBody() });

  if (rows.length === 0) {
    return (
      <FirstSyncState>
        <ScreenScrollView>
          {header}
          <EmptyState {...emptyState}>
            <Button label={suggestion.label} onPress={addSuggestion} />
            <Button label="Write my own" variant="text" onPress={onCreate} />
          </EmptyState>
        </ScreenScrollView>
      </FirstSyncState>
    );
  }
  return (
    <FlatList
      data={rows}
      renderItem={renderItem}
      keyExtractor={(record) => record.id}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      contentContainerStyle={listPadding}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.md },
});
