import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { mergeClassNames } from '@/lib/theme/merge-class-names';

/** The base of every control: a role, a 44 pt target and a pressed state. */
export function Touchable({ className, disabled, ...props }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={mergeClassNames(
        'min-h-11 min-w-11 active:opacity-70',
        disabled && 'opacity-40',
        className,
      )}
      {...props}
    />
  );
}
