import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

interface Props {
  caption: string;
  value: string;
  children?: ReactNode;
}

export function ChartHeading({ caption, value, children }: Props): ReactElement {
  return (
    <View accessible>
      <Text variant="caption">{caption}</Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="display" className="text-3xl">
          {value}
        </Text>
        {children}
      </View>
    </View>
  );
}
