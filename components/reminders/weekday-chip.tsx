import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useDateFormats } from '@/lib/hooks/use-calendar';
import type { Weekday } from '@/types/calendar';

const CHIP_STYLES = {
  selected: { surface: 'bg-primary', text: 'text-primary-foreground' },
  /** Selected, in a reminder that is off. */
  inactive: {
    surface: 'border border-accent-foreground bg-accent',
    text: 'text-accent-foreground',
  },
  unselected: { surface: 'bg-muted', text: 'font-regular text-muted-foreground' },
};

interface Props {
  weekday: Weekday;
  state: keyof typeof CHIP_STYLES;
  size: number;
}

export function WeekdayChip({ weekday, state, size }: Props): ReactElement {
  const { formatWeekdayInitial } = useDateFormats();
  const { surface, text } = CHIP_STYLES[state];
  return (
    <View
      className={`items-center justify-center rounded-full ${surface}`}
      style={{ width: size, height: size }}
    >
      <Text variant="label" isCompact className={`text-sm ${text}`}>
        {formatWeekdayInitial(weekday)}
      </Text>
    </View>
  );
}
