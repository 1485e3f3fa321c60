import { useRef } from 'react';

import Button from '../../src/components/ui/Button';
import Sheet from '../../src/components/ui/Sheet';
import { RADIUS, SPACING } from '../../src/constants/theme';
import { fromWallClock, toWallClock } from '../../src/lib/time';
import { useTheme } from '../../src/styles/useTheme';

/** The browser's date or time input, in a sheet. */
export default function FakeDateTimePicker({ isVisible, mode, title, value, timeZone, onChange, onClose }) {
  const { colors, isDark } = useTheme();
  const inputRef = useRef(null);
  const [date, time] = toWallClock(value, timeZone).toISOString().slice(0, 16).split('T');
  const parts = { date, time };

  function confirmSelection() {
    if (!inputRef.current.reportValidity()) return;
    const selected = { ...parts, [mode]: inputRef.current.value };
    onChange(fromWallClock(Date.parse(`${selected.date}T${selected.time}Z`), timeZone));
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      footer={<Button label="Done" onPress={confirmSelection} />}
    >
      <input
        ref={inputRef}
        type={mode}
        aria-label={title}
        defaultValue={parts[mode]}
        required
        {...(mode === 'date' && { min: '2000-01-01', max: '2100-12-31' })}
        style={{
          padding: SPACING.lg,
          border: `1px solid ${colors.outline}`,
          borderRadius: RADIUS.control,
          background: colors.inputBackground,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          font: '600 20px system-ui',
        }}
      />
    </Sheet>
  );
}
