import { useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../components/ui/AppText';
import SelectField from '../../components/ui/SelectField';
import useNow from '../../hooks/useNow';
import { useServices } from '../../hooks/useRuntime';
import { changeDate, changeEndTime, changeStartTime, describeDuration } from '../../lib/schedule';
import { formatDate, formatTime, formatWeekday, getDeviceTimeZone, getRelativeDayName } from '../../lib/time';
import common from '../../styles/common';

// Below this width, in unscaled points, two times do not fit side by side.
const TIME_ROW_MIN_WIDTH = 340;
const PICKERS = {
  date: { title: 'Date', mode: 'date', timeField: 'startTime', applyChange: changeDate },
  start: { title: 'Start time', mode: 'time', timeField: 'startTime', applyChange: changeStartTime },
  end: { title: 'End time', mode: 'time', timeField: 'endTime', applyChange: changeEndTime },
};

export default function ScheduleFields({ schedule, onChange }) {
  const { DateTimePicker } = useServices();
  const now = useNow();
  const [deviceTimeZone] = useState(getDeviceTimeZone);
  const [visiblePicker, setVisiblePicker] = useState(null);
  const { width, fontScale } = useWindowDimensions();
  const hasTimeRow = width / fontScale >= TIME_ROW_MIN_WIDTH;
  const { startTime, endTime, timeZone } = schedule;
  const dayName = getRelativeDayName(startTime, timeZone, now) ?? formatWeekday(startTime, timeZone);

  function openPicker(name) {
    Keyboard.dismiss();
    setVisiblePicker(name);
  }

  return (
    <>
      <SelectField
        label="Date"
        value={`${dayName}, ${formatDate(startTime, timeZone, now)}`}
        icon="calendar-outline"
        onPress={() => openPicker('date')}
      />
      <View style={styles.times}>
        <View style={hasTimeRow ? common.fieldRow : common.stack}>
          <SelectField
            label="Starts"
            value={formatTime(startTime, timeZone)}
            icon="time-outline"
            onPress={() => openPicker('start')}
            style={hasTimeRow && common.grow}
          />
          <SelectField
            label="Ends"
            value={formatTime(endTime, timeZone)}
            icon="time-outline"
            onPress={() => openPicker('end')}
            style={hasTimeRow && common.grow}
          />
        </View>
        <AppText variant="secondary">{describeDuration(schedule, deviceTimeZone)}</AppText>
      </View>
      {Object.entries(PICKERS).map(([name, { title, mode, timeField, applyChange }]) => (
        <DateTimePicker
          key={name}
          isVisible={visiblePicker === name}
          title={title}
          mode={mode}
          value={schedule[timeField]}
          timeZone={timeZone}
          onChange={(time) => onChange(applyChange(schedule, time))}
          onClose={() => setVisiblePicker(null)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  times: { gap: 6 },
});
