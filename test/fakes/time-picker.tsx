import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import type { TimePickerProps } from '@/lib/services/types';

const MINUTES_PER_DAY = 24 * 60;
const STEPS = [
  { label: '−1 h', minutes: -60 },
  { label: '−5', minutes: -5 },
  { label: '+5', minutes: 5 },
  { label: '+1 h', minutes: 60 },
];

/** The native picker renders nothing in a browser or in Jest. */
export function FakeTimePicker({ value, onChange, children }: TimePickerProps): ReactElement {
  function shiftTime(minutes: number): void {
    const total = (value.hour * 60 + value.minute + minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    onChange({ hour: Math.floor(total / 60), minute: total % 60 });
  }

  return (
    <View style={{ alignItems: 'center', gap: 12 }}>
      {children}
      <View style={{ flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 }}>
        {STEPS.map(({ label, minutes }) => (
          <Button
            key={label}
            variant="outline"
            size="small"
            label={label}
            onPress={() => shiftTime(minutes)}
          />
        ))}
      </View>
    </View>
  );
}
