import type { ReactElement, ReactNode } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { mergeClassNames } from '@/lib/theme/merge-class-names';
import { maxFontScales } from '@/lib/theme/typography';
import { useThemeColors } from '@/lib/theme/use-theme-colors';

import { FieldError } from './field-error';

interface Props extends TextInputProps {
  label: string;
  error: string | null;
  trailing?: ReactNode;
}

export function TextField({ label, error, trailing, ...props }: Props): ReactElement {
  const colors = useThemeColors();
  return (
    <View className="gap-1.5">
      <View
        className={mergeClassNames(
          'flex-row items-center rounded-xl border bg-card',
          error === null ? 'border-border' : 'border-destructive',
        )}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.mutedForeground}
          cursorColor={colors.accentForeground}
          maxFontSizeMultiplier={maxFontScales.body}
          // No line height: with one, iOS shifts single-line input text off centre.
          className="max-h-36 min-h-12 min-w-0 flex-1 rounded-xl px-4 py-3.5 font-regular text-[15px] text-foreground"
          {...props}
        />
        {trailing && <View className="pr-4">{trailing}</View>}
      </View>
      {error !== null && <FieldError message={error} />}
    </View>
  );
}
