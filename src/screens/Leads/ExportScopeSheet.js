import { FlatList, StyleSheet, View } from 'react-native';

import useOpenHouseOptions from './useOpenHouseOptions';
import Button from '../../components/ui/Button';
import OptionRow from '../../components/ui/OptionRow';
import Sheet from '../../components/ui/Sheet';
import { GUTTER } from '../../constants/theme';
import { useCollection, useRecordsByOpenHouse } from '../../hooks/useRecords';
import { formatCount } from '../../lib/text';

const MAX_UNVIRTUALIZED_COUNT = 20;

/** Picks several open houses. A deleted one is listed while this device still holds its visitors. */
export default function ExportScopeSheet({ isVisible, openHouseIds, onChange, onClose }) {
  const openHouses = useCollection('openHouses');
  const visitorsByOpenHouse = useRecordsByOpenHouse('visitors');
  const deletedIds = [...visitorsByOpenHouse.keys()].filter((openHouseId) => !openHouses.has(openHouseId));
  const options = [...useOpenHouseOptions(), ...deletedIds.map((value) => ({ value, label: 'Deleted open house' }))];
  const isList = options.length > MAX_UNVIRTUALIZED_COUNT;

  function renderOption({ value, ...rowProps }) {
    const isSelected = openHouseIds.includes(value);
    return (
      <OptionRow
        key={value}
        role="checkbox"
        value={formatCount(visitorsByOpenHouse.get(value)?.length ?? 0, 'lead')}
        isSelected={isSelected}
        onPress={() => onChange(isSelected ? openHouseIds.filter((id) => id !== value) : [...openHouseIds, value])}
        {...rowProps}
      />
    );
  }

  return (
    <Sheet
      isVisible={isVisible}
      title="Choose open houses"
      isList={isList}
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      {isList ? (
        <FlatList
          data={options}
          keyExtractor={(option) => option.value}
          renderItem={({ item }) => renderOption(item)}
          contentContainerStyle={styles.list}
        />
      ) : (
        <View>{options.map(renderOption)}</View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER },
});
