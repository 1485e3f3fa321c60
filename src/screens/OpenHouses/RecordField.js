import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import Button from '../../components/ui/Button';
import OptionSheet from '../../components/ui/OptionSheet';
import SelectField from '../../components/ui/SelectField';

/** Picks one of `options`, or opens the route `editorName`, which returns the record that it creates. */
export default function RecordField({ label, options, value, onChange, createLabel, editorName, ...fieldProps }) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const isEditorRequested = useRef(false);
  const openEditor = () => navigation.navigate(editorName, { returnTo: 'OpenHouseEditor' });

  function openPicker() {
    Keyboard.dismiss();
    if (options.length === 0) openEditor();
    else setIsOpen(true);
  }

  function requestEditor() {
    isEditorRequested.current = true;
    setIsOpen(false);
  }

  function openRequestedEditor() {
    if (isEditorRequested.current) openEditor();
    isEditorRequested.current = false;
  }

  return (
    <>
      <SelectField
        label={label}
        value={options.find((option) => option.value === value)?.label}
        icon={options.length === 0 ? 'add' : undefined}
        onPress={openPicker}
        {...fieldProps}
      />
      <OptionSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
        onHidden={openRequestedEditor}
        footer={<Button label={createLabel} icon="add" variant="tinted" onPress={requestEditor} />}
      />
    </>
  );
}
