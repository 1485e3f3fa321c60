import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import AppText from './ui/AppText';
import EmptyState from './ui/EmptyState';
import OptionRow from './ui/OptionRow';
import SearchField from './ui/SearchField';
import Sheet from './ui/Sheet';
import { PRIVATE_INPUT_PROPS } from '../constants/privateInput';
import { GUTTER, SPACING } from '../constants/theme';
import { searchCountries } from '../lib/countries';

const VISIBLE_ROW_COUNT = 14;

/** Picks a country by name, ISO code or dial code. `value` is an ISO code. */
export default function CountrySheet({ isVisible, value, onChange, onClose }) {
  const [query, setQuery] = useState('');
  const countries = useMemo(() => searchCountries(query, value), [query, value]);

  function selectCountry({ code }) {
    onChange(code);
    onClose();
  }

  const renderCountry = ({ item: country }) => (
    <OptionRow
      label={country.name}
      value={`+${country.dialCode}`}
      leading={<AppText style={styles.flag}>{country.flag}</AppText>}
      isSelected={country.code === value}
      onPress={() => selectCountry(country)}
    />
  );

  return (
    <Sheet isList title="Country" isVisible={isVisible} onClose={onClose} onHidden={() => setQuery('')}>
      <SearchField
        {...PRIVATE_INPUT_PROPS}
        placeholder="Search country or code"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => countries.length > 0 && selectCountry(countries[0])}
        style={styles.search}
      />
      <FlatList
        data={countries}
        keyExtractor={(country) => country.code}
        renderItem={renderCountry}
        initialNumToRender={VISIBLE_ROW_COUNT}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState icon="search" title="No country found" message="Try its name, or a dial code like +49." />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  list: { paddingHorizontal: GUTTER },
  flag: { fontSize: 26, lineHeight: 32 },
});
