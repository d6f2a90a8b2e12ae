import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { COLORS } from '@/constants/theme';
import type { TimeOfDay } from '@/domain/reminders/timeOfDay';

import type { TimePickerProps } from './timePicker';

/** A clock dialog on Android, and the compact picker on iOS. */
export function NativeTimePicker({
  label,
  value,
  onChange,
  renderButton,
}: TimePickerProps): ReactNode {
  const pickerProps = {
    mode: 'time',
    value: createDateAtTime(value),
    onValueChange: (_event: unknown, date: Date) =>
      onChange({ hour: date.getHours(), minute: date.getMinutes() }),
  } as const;

  if (Platform.OS === 'android') {
    return renderButton(() =>
      DateTimePickerAndroid.open({
        ...pickerProps,
        positiveButton: { textColor: COLORS.primary },
        negativeButton: { textColor: COLORS.primary },
      }),
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      themeVariant="light"
      accentColor={COLORS.primary}
      accessibilityLabel={label}
    />
  );
}

function createDateAtTime({ hour, minute }: TimeOfDay): Date {
  const date = new Date();
  date.setHours(hour, minute, 0, 0);
  return date;
}
