import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { mergeClassNames } from '@/lib/theme/merge-class-names';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const getButtonClassName = cva('flex-row items-center justify-center gap-2 rounded-xl px-4 py-2', {
  variants: {
    variant: {
      primary: 'bg-primary',
      outline: 'border border-border bg-card',
      dashed: 'border border-dashed border-control bg-card',
      tinted: 'bg-accent',
      inverse: 'bg-primary-foreground',
      destructive: 'bg-destructive-surface',
    },
    size: { large: 'min-h-[52px]', small: 'min-h-11' },
  },
});

const CONTENT_STYLES = {
  primary: { textClassName: 'text-primary-foreground', iconColor: 'primaryForeground' },
  outline: { textClassName: 'text-foreground', iconColor: 'accentForeground' },
  dashed: { textClassName: 'text-accent-foreground', iconColor: 'accentForeground' },
  tinted: { textClassName: 'text-accent-foreground', iconColor: 'accentForeground' },
  inverse: { textClassName: 'text-primary-deep', iconColor: 'primaryDeep' },
  destructive: { textClassName: 'text-destructive', iconColor: 'destructive' },
} satisfies Record<string, { textClassName: string; iconColor: ColorName }>;

export type ButtonVariant = keyof typeof CONTENT_STYLES;

interface Props extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: LucideIcon;
  isIconFilled?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  isIconFilled,
  className,
  ...props
}: Props): ReactElement {
  const { textClassName, iconColor } = CONTENT_STYLES[variant];
  return (
    <Touchable
      className={mergeClassNames(getButtonClassName({ variant, size }), className)}
      {...props}
    >
      {icon && <Icon icon={icon} color={iconColor} size={18} isFilled={isIconFilled} />}
      <Text
        variant={size === 'large' ? 'title' : 'label'}
        className={mergeClassNames('shrink text-center', textClassName)}
      >
        {label}
      </Text>
    </Touchable>
  );
}
