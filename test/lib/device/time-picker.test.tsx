import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceTimePicker } from '@/lib/device/time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props that reach the library: of the wheel on iOS, of the dialog on Android. */
function openPicker(onChange = jest.fn()) {
  render(
    <DeviceTimePicker
      value={{ hour: 7, minute: 5 }}
      onChange={onChange}
      uses24HourClock
      label="Change time"
    />,
  );
  if (Platform.OS === 'ios') return DateTimePicker.mock.lastCall[0];
  fireEvent.press(screen.getByRole('button', { name: 'Change time' }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

it('opens in time mode at the current value', () => {
  expect(openPicker()).toMatchObject({
    mode: 'time',
    value: new Date('2026-01-15T07:05'),
    ...Platform.select({ ios: { display: 'spinner' }, android: { is24Hour: true } }),
  });
});

it('reports the picked hour and minute', () => {
  const onChange = jest.fn();

  openPicker(onChange).onValueChange({}, new Date('2026-01-15T19:30'));

  expect(onChange).toHaveBeenCalledWith({ hour: 19, minute: 30 });
});
