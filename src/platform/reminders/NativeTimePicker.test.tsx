import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { NativeTimePicker } from './NativeTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const onChange = jest.fn();

/** Returns the options that the native picker receives. */
function openNativePicker() {
  render(
    <NativeTimePicker
      label="Reminder time"
      value={{ hour: 9, minute: 5 }}
      onChange={onChange}
      renderButton={(openPicker) => <Text onPress={openPicker}>09:05</Text>}
    />,
  );
  if (Platform.OS === 'ios') return jest.mocked(DateTimePicker).mock.lastCall![0];
  fireEvent.press(screen.getByText('09:05'));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

it('opens at the given local time', () => {
  const { value } = openNativePicker();

  expect([value.getHours(), value.getMinutes()]).toEqual([9, 5]);
});

it('reports the picked local time', () => {
  const date = new Date(2026, 10, 4, 18, 30);

  openNativePicker().onValueChange?.(
    { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } },
    date,
  );

  expect(onChange).toHaveBeenCalledWith({ hour: 18, minute: 30 });
});
