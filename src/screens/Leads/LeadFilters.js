import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import RatingStars from './RatingStars';
import useOpenHouseOptions from './useOpenHouseOptions';
import Chip from '../../components/ui/Chip';
import ChipRow from '../../components/ui/ChipRow';
import OptionSheet from '../../components/ui/OptionSheet';

const ALL_OPEN_HOUSES = { value: undefined, label: 'All open houses' };
const RATING_OPTIONS = [
  { value: undefined, label: 'Any rating' },
  ...[5, 4, 3, 2, 1].map((value) => ({
    value,
    label: { 5: '5 stars', 1: '1 star or more' }[value] ?? `${value} stars or more`,
    leading: <RatingStars rating={value} size={15} />,
  })),
  { value: 0, label: 'Not rated yet', leading: <RatingStars rating={0} size={15} /> },
];

const findLabel = (options, value) => options.find((option) => option.value === value).label;

/** `filters` is `{ openHouseId?, minRating?, isUnrepresented? }`, as filterLeadRows takes them. */
export default function LeadFilters({ filters, onChange }) {
  const openHouseOptions = [ALL_OPEN_HOUSES, ...useOpenHouseOptions()];
  const [visibleSheet, setVisibleSheet] = useState(null);
  const closeSheet = () => setVisibleSheet(null);

  function openSheet(name) {
    Keyboard.dismiss();
    setVisibleSheet(name);
  }

  return (
    <>
      <ChipRow>
        <Chip
          label={findLabel(openHouseOptions, filters.openHouseId)}
          isSelected={filters.openHouseId !== undefined}
          hasMenu
          onPress={() => openSheet('openHouse')}
          style={styles.openHouseChip}
        />
        <Chip
          label={findLabel(RATING_OPTIONS, filters.minRating)}
          isSelected={filters.minRating !== undefined}
          hasMenu
          onPress={() => openSheet('rating')}
        />
        <Chip
          label="No agent"
          role="checkbox"
          isSelected={Boolean(filters.isUnrepresented)}
          onPress={() => onChange({ ...filters, isUnrepresented: !filters.isUnrepresented })}
        />
      </ChipRow>
      <OptionSheet
        isVisible={visibleSheet === 'openHouse'}
        title="Open house"
        options={openHouseOptions}
        value={filters.openHouseId}
        onChange={(openHouseId) => onChange({ ...filters, openHouseId })}
        onClose={closeSheet}
      />
      <OptionSheet
        isVisible={visibleSheet === 'rating'}
        title="Rating"
        options={RATING_OPTIONS}
        value={filters.minRating}
        onChange={(minRating) => onChange({ ...filters, minRating })}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  openHouseChip: { maxWidth: 220 },
});
