import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/theme/merge-class-names';

import { Icon } from './icon';
import { Text } from './text';
import { type Tone, TONE_STYLES } from './tones';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

interface Props {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  tone = 'neutral',
  icon = CircleAlert,
  action,
}: Props): ReactElement {
  const { surfaceClassName, textClassName, iconColor } = TONE_STYLES[tone];
  useAnnouncement(tone === 'error' ? message : null);
  return (
    <View
      className={mergeClassNames(
        'flex-row flex-wrap items-center justify-end gap-x-3 rounded-2xl px-4 py-1',
        surfaceClassName,
      )}
    >
      <View className="shrink grow basis-48 flex-row items-center gap-3 py-2.5">
        <Icon icon={icon} color={iconColor} />
        <Text
          role={tone === 'error' ? 'alert' : undefined}
          className={mergeClassNames('flex-1', textClassName)}
        >
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={action.onPress} className="shrink justify-center">
          <Text variant="label" className={mergeClassNames('underline', textClassName)}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
