import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { useThemeColors } from '@/lib/theme/use-theme-colors';

interface Props {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({
  icon: Glyph,
  color = 'foreground',
  size = 20,
  strokeWidth = 2,
  isFilled = false,
}: Props): ReactElement {
  const colorValue = useThemeColors()[color];
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colorValue}
        strokeWidth={strokeWidth}
        fill={isFilled ? colorValue : 'none'}
      />
    </View>
  );
}
