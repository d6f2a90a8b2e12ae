import { formatTimeOfDay, parseTimeOfDay } from '@/domain/reminders/timeOfDay';
import type { TimePickerProps } from '@/platform/reminders/timePicker';
import { useState, type CSSProperties, type ReactNode } from 'react';
import { View } from 'react-native';

/** The input is invisible. It only anchors the browser's picker to the app's button. */
const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  right: 0,
  bottom: 0,
  opacity: 0,
  pointerEvents: 'none',
};

export function BrowserTimePicker({
  label,
  value,
  onChange,
  renderButton,
}: TimePickerProps): ReactNode {
  const [input, setInput] = useState<HTMLInputElement | null>(null);
  return (
    <View>
      {renderButton(() => input?.showPicker())}
      <input
        ref={setInput}
        type="time"
        aria-label={label}
        tabIndex={-1}
        style={INPUT_STYLE}
        defaultValue={formatTimeOfDay(value)}
        onChange={({ target }) => {
          if (target.value !== '') onChange(parseTimeOfDay(target.value));
        }}
      />
    </View>
  );
}
