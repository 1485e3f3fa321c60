import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import ListRow from '../../components/ui/ListRow';
import OptionSheet from '../../components/ui/OptionSheet';
import { setAppearance } from '../../redux/actions/appearanceActions';

const OPTIONS = [
  { value: 'system', label: 'System', description: 'Follows this device', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
];

export default function AppearanceRow() {
  const dispatch = useDispatch();
  const appearance = useSelector((state) => state.appearance);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { label } = OPTIONS.find(({ value }) => value === appearance);

  return (
    <>
      <ListRow icon="contrast" label="Appearance" value={label} onPress={() => setIsSheetOpen(true)} />
      <OptionSheet
        isVisible={isSheetOpen}
        title="Appearance"
        options={OPTIONS}
        value={appearance}
        onChange={(value) => dispatch(setAppearance(value))}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
