import type { ComponentType, ReactNode } from 'react';

import type { TimeOfDay } from '@/domain/reminders/timeOfDay';

export interface TimePickerProps {
  /** The accessible name of the picker. */
  label: string;
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
  /** Draws the button that opens the picker, on a platform whose picker has none of its own. */
  renderButton: (openPicker: () => void) => ReactNode;
}

export type TimePickerComponent = ComponentType<TimePickerProps>;
