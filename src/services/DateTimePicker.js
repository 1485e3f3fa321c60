import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, View } from 'react-native';

import Button from '../components/ui/Button';
import Sheet from '../components/ui/Sheet';
import common from '../styles/common';
import { useTheme } from '../styles/useTheme';

/**
 * The system's picker of a `mode` of 'date' or 'time', shown in `timeZone`. `value` and the argument of `onChange`
 * are epoch milliseconds. `onClose` follows both a choice and a cancellation.
 */
export default function DateTimePicker(props) {
  return Platform.OS === 'android' ? <AndroidDialog {...props} /> : <IosSheet {...props} />;
}

/** The library's Android component opens again whenever a callback's identity changes; its imperative API does not. */
function AndroidDialog({ isVisible, mode, value, timeZone, onChange, onClose }) {
  const chooseDate = useEffectEvent((date) => {
    onChange(date.getTime());
    onClose();
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: new Date(value),
      timeZoneName: timeZone,
      onValueChange: (_event, date) => chooseDate(date),
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    if (isVisible) openDialog();
  }, [isVisible]);

  return null;
}

function IosSheet({ isVisible, mode, title, value, timeZone, onChange, onClose }) {
  const { colors, isDark } = useTheme();
  const [selectedTime, setSelectedTime] = useState();

  function confirmSelection() {
    if (selectedTime !== undefined) onChange(selectedTime);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      onHidden={() => setSelectedTime(undefined)}
      footer={<Button label="Done" onPress={confirmSelection} />}
    >
      <View style={common.center}>
        <NativePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={new Date(selectedTime ?? value)}
          timeZoneName={timeZone}
          minuteInterval={5}
          accentColor={colors.primary}
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={(_event, date) => setSelectedTime(date.getTime())}
        />
      </View>
    </Sheet>
  );
}
