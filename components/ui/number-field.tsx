import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { mergeClassNames } from '@/lib/theme/merge-class-names';
import { maxFontScales } from '@/lib/theme/typography';

import { IconButton } from './icon-button';
import { tabularFigures } from './text';

interface Props {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  onStep: (direction: -1 | 1) => void;
  isInvalid: boolean;
  inputMode?: 'numeric' | 'decimal';
}

/** A number that can be typed or stepped. */
export function NumberField({
  label,
  text,
  onChangeText,
  onStep,
  isInvalid,
  inputMode = 'numeric',
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      className={mergeClassNames(
        'flex-row items-center rounded-xl border bg-muted',
        isInvalid ? 'border-destructive' : 'border-muted',
      )}
    >
      <IconButton
        icon={Minus}
        size={18}
        label={t('common.decrease', { label })}
        onPress={() => onStep(-1)}
      />
      <TextInput
        aria-label={label}
        value={text}
        onChangeText={onChangeText}
        inputMode={inputMode}
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={maxFontScales.compact}
        style={tabularFigures}
        className="h-12 w-11 grow p-0 text-center font-display text-[26px] text-foreground"
      />
      <IconButton
        icon={Plus}
        size={18}
        label={t('common.increase', { label })}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
