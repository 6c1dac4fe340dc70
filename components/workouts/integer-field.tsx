import type { ReactElement } from 'react';

import { NumberField } from '@/components/ui/number-field';
import { type IntegerRange, parseInteger, stepWithinRange } from '@/lib/domain/text-input';
import { parseField } from '@/lib/domain/workout-form';

interface Props {
  label: string;
  text: string;
  range: IntegerRange;
  stepSize: number;
  onChangeText: (text: string) => void;
}

export function IntegerField({ label, text, range, stepSize, onChangeText }: Props): ReactElement {
  return (
    <NumberField
      label={label}
      text={text}
      isInvalid={parseField(text, range) === null}
      onChangeText={onChangeText}
      onStep={(direction) =>
        onChangeText(String(stepWithinRange(parseInteger(text), direction * stepSize, range)))
      }
    />
  );
}
