import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColorName } from '@/lib/theme/colors';

import { Icon } from './icon';
import { Touchable } from './touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  disabled?: boolean;
}

export function IconButton({ icon, label, color, size = 24, ...props }: Props): ReactElement {
  return (
    <Touchable aria-label={label} className="h-11 w-11 items-center justify-center" {...props}>
      <Icon icon={icon} color={color} size={size} />
    </Touchable>
  );
}
