import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export function SettingSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="gap-2">
      <Text role="heading" variant="label" className="text-sm text-muted-foreground">
        {title}
      </Text>
      <Card className="py-0.5">{children}</Card>
    </View>
  );
}

interface Props {
  icon: LucideIcon;
  label: string;
  children?: ReactNode;
}

export function SettingRow({ icon, label, children }: Props): ReactElement {
  return (
    <View className="min-h-[52px] flex-row items-center gap-3 py-1">
      <Icon icon={icon} color="accentForeground" />
      <Text className="flex-1">{label}</Text>
      {children}
    </View>
  );
}
