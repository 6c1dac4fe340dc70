import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useIsSmallWindow } from '@/lib/theme/window';
import type { VariantId } from '@/types/variant';

import { PlankFigure } from './plank-figure';

interface Props {
  illustration: VariantId | LucideIcon;
  title: string;
  message: string;
  action: { label: string; icon?: LucideIcon; onPress: () => void };
}

/** The layout of every empty and error state. */
export function EmptyState({ illustration, title, message, action }: Props): ReactElement {
  const diameter = useIsSmallWindow() ? 124 : 200;
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-5 px-8 py-6">
      <View
        className="items-center justify-center rounded-full bg-accent"
        style={{ width: diameter, height: diameter }}
      >
        {typeof illustration === 'string' ? (
          <PlankFigure variantId={illustration} width={diameter * 0.8} />
        ) : (
          <Icon
            icon={illustration}
            color="accentForeground"
            size={diameter * 0.42}
            strokeWidth={1.5}
          />
        )}
      </View>
      <View className="gap-2">
        <Text role="heading" variant="heading" className="text-center text-[20px] leading-[26px]">
          {title}
        </Text>
        <Text variant="secondary" className="text-center">
          {message}
        </Text>
      </View>
      <Button {...action} className="px-6" />
    </ScrollView>
  );
}
