import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, Pressable } from 'react-native';

import { toReferenceDate, toTimeOfDay } from '@/lib/domain/local-date';
import type { TimePickerProps } from '@/lib/services/types';

/** Android opens a dialog; iOS renders a wheel, which follows the phone's 12/24-hour setting. */
export function DeviceTimePicker({
  value,
  onChange,
  uses24HourClock,
  label,
  children,
}: TimePickerProps): ReactElement {
  const pickerProps = {
    mode: 'time' as const,
    value: toReferenceDate(value),
    onValueChange: (_event: unknown, date: Date) => onChange(toTimeOfDay(date)),
  };

  if (Platform.OS === 'ios') {
    return <DateTimePicker {...pickerProps} display="spinner" />;
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      android_ripple={{ foreground: true }}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24HourClock })}
    >
      {children}
    </Pressable>
  );
}
