import { useState } from 'react';
import { Keyboard } from 'react-native';

import OptionSheet from '../../components/ui/OptionSheet';
import SelectField from '../../components/ui/SelectField';

/** `options` is from useOpenHouseOptions. */
export default function OpenHouseField({ options, value, error, onChange }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      <SelectField
        label="Open house"
        placeholder="Choose one"
        value={selectedOption?.label}
        hint={selectedOption?.description}
        error={error}
        onPress={openSheet}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title="Open house"
        subtitle={options.length === 0 ? 'There is none yet. Create one first.' : undefined}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
