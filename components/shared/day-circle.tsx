import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { mergeClassNames } from '@/lib/theme/merge-class-names';

const CIRCLE_CLASS_NAMES = {
  done: 'bg-primary',
  next: 'border-2 border-accent-foreground bg-accent',
  rest: 'border border-dashed border-control',
  locked: 'bg-muted',
  empty: 'bg-muted',
};

export type DayCircleState = keyof typeof CIRCLE_CLASS_NAMES;

interface Props {
  state: DayCircleState;
  size: number;
  dayIndex?: number;
}

/** Each state has its own shape or icon, so none depends on colour. */
export function DayCircle({ state, size, dayIndex }: Props): ReactElement {
  return (
    <View
      className={mergeClassNames(
        'items-center justify-center rounded-full',
        CIRCLE_CLASS_NAMES[state],
      )}
      style={{ width: size, height: size }}
    >
      {state === 'done' && (
        <Icon icon={Check} color="primaryForeground" size={size * 0.48} strokeWidth={2.75} />
      )}
      {state === 'rest' && <Icon icon={Moon} color="mutedForeground" size={size * 0.44} />}
      {state === 'next' && (
        <Text variant="label" allowFontScaling={false} className="text-accent-foreground">
          {dayIndex}
        </Text>
      )}
      {state === 'locked' && (
        <>
          <Text variant="label" allowFontScaling={false} className="text-xs text-muted-foreground">
            {dayIndex}
          </Text>
          <Icon icon={Lock} color="mutedForeground" size={9} strokeWidth={2.5} />
        </>
      )}
    </View>
  );
}
