import { FlatList, StyleSheet, View } from 'react-native';

import OptionRow from './OptionRow';
import Sheet from './Sheet';
import { GUTTER } from '../../constants/theme';

const MAX_UNVIRTUALIZED_COUNT = 20;

/** Picks one of `options`, each `{ value, label, description?, icon?, leading? }`, and closes. */
export default function OptionSheet({ options, value, onChange, onClose, ...sheetProps }) {
  const isList = options.length > MAX_UNVIRTUALIZED_COUNT;

  const renderOption = ({ value: optionValue, ...rowProps }) => (
    <OptionRow
      key={String(optionValue)}
      isSelected={optionValue === value}
      onPress={() => {
        onChange(optionValue);
        onClose();
      }}
      {...rowProps}
    />
  );

  return (
    <Sheet isList={isList} onClose={onClose} {...sheetProps}>
      {isList ? (
        <FlatList
          data={options}
          keyExtractor={(option) => String(option.value)}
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
