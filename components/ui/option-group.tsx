import { Item, Root } from '@rn-primitives/radio-group';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSelectionFeedback } from '@/lib/hooks/use-settings';
import { mergeClassNames } from '@/lib/theme/merge-class-names';

import { Text } from './text';

const APPEARANCES = {
  segments: {
    group: 'rounded-xl bg-muted',
    item: 'flex-auto p-[3px]',
    surface: 'rounded-[9px] px-1.5',
    text: 'text-[14px] leading-[18px] text-muted-foreground',
  },
  chips: {
    group: 'grow gap-2',
    item: 'grow py-0.5',
    surface: 'rounded-full border border-border bg-card px-3',
    text: 'text-[14px] leading-[18px]',
  },
  tiles: {
    group: 'gap-2',
    item: 'min-h-12 flex-1',
    surface: 'rounded-xl border border-border bg-card',
    text: 'text-lg',
  },
};

export interface Option<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  appearance?: keyof typeof APPEARANCES;
}

/** A single choice among a few options. */
export function OptionGroup<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  appearance = 'segments',
}: Props<Value>): ReactElement {
  const styles = APPEARANCES[appearance];
  const playSelectionFeedback = useSelectionFeedback();

  function selectOption(key: string): void {
    const option = options.find((candidate) => String(candidate.value) === key);
    if (option === undefined) return;
    playSelectionFeedback();
    onChange(option.value);
  }

  return (
    <Root
      aria-label={label}
      value={String(value)}
      onValueChange={selectOption}
      className={mergeClassNames('flex-row', styles.group)}
    >
      {options.map((option) => (
        <Item
          key={String(option.value)}
          value={String(option.value)}
          aria-label={option.accessibilityLabel ?? option.label}
          className={mergeClassNames('min-h-11 min-w-11 active:opacity-70', styles.item)}
        >
          <View
            className={mergeClassNames(
              'grow items-center justify-center py-1',
              styles.surface,
              option.value === value && 'border-primary bg-primary',
            )}
          >
            <Text
              variant="label"
              isCompact
              className={mergeClassNames(
                'text-center',
                styles.text,
                option.value === value && 'text-primary-foreground',
              )}
            >
              {option.label}
            </Text>
          </View>
        </Item>
      ))}
    </Root>
  );
}
