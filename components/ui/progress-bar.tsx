import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/theme/merge-class-names';

interface Props {
  label: string;
  value: number;
  max: number;
  isOnPrimary?: boolean;
}

export function ProgressBar({ label, value, max, isOnPrimary = false }: Props): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      className={mergeClassNames('h-1.5 rounded-full', isOnPrimary ? 'bg-white/25' : 'bg-muted')}
    >
      <View
        className={mergeClassNames('h-1.5 rounded-full', isOnPrimary ? 'bg-white' : 'bg-primary')}
        style={{ width: `${(value / max) * 100}%` }}
      />
    </View>
  );
}
