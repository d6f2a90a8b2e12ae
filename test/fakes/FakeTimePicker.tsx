import { useState } from 'react';
import { TextInput } from 'react-native';

import { parseTimeOfDay } from '@/domain/reminders/timeOfDay';
import type { TimePickerProps } from '@/platform/reminders/timePicker';

/** The button opens a text field named `label`. Filling it with "HH:mm" picks that time. */
export function FakeTimePicker({ label, onChange, renderButton }: TimePickerProps) {
  const [isOpen, setIsOpen] = useState(false);

  function pickTime(text: string) {
    setIsOpen(false);
    onChange(parseTimeOfDay(text));
  }

  if (isOpen) return <TextInput aria-label={label} onChangeText={pickTime} />;
  return renderButton(() => setIsOpen(true));
}
