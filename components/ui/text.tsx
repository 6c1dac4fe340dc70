import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import { mergeClassNames } from '@/lib/theme/merge-class-names';
import { maxFontScales } from '@/lib/theme/typography';

const getTextClassName = cva('text-foreground', {
  variants: {
    variant: {
      body: 'font-regular text-base',
      secondary: 'font-regular text-base text-muted-foreground',
      caption: 'font-regular text-sm text-muted-foreground',
      label: 'font-strong text-base',
      title: 'font-strong text-lg',
      heading: 'font-strong text-xl',
      display: 'font-display text-2xl',
    },
  },
});

// A style, because NativeWind drops the tabular-nums class on native.
export const tabularFigures: TextStyle = { fontVariant: ['tabular-nums'] };

type Props = TextProps &
  VariantProps<typeof getTextClassName> & {
    /** Limits the system text scale, for text inside a fixed shape. */
    isCompact?: boolean;
  };

export function Text({
  variant = 'body',
  isCompact = variant === 'display',
  className,
  style,
  ...props
}: Props): ReactElement {
  return (
    <NativeText
      className={mergeClassNames(getTextClassName({ variant }), className)}
      style={variant === 'display' ? [tabularFigures, style] : style}
      maxFontSizeMultiplier={isCompact ? maxFontScales.compact : maxFontScales.body}
      {...props}
    />
  );
}
