import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/theme/merge-class-names';

import { Icon } from './icon';
import { Text } from './text';
import { type Tone, TONE_STYLES } from './tones';

interface Props {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: Props): ReactElement {
  const { surfaceClassName, textClassName, iconColor } = TONE_STYLES[tone];
  return (
    <View
      className={mergeClassNames(
        'flex-row items-center gap-1 rounded-full px-2.5 py-1',
        surfaceClassName,
      )}
    >
      {icon && <Icon icon={icon} color={iconColor} size={13} />}
      <Text variant="label" isCompact className={mergeClassNames('text-xs', textClassName)}>
        {label}
      </Text>
    </View>
  );
}
