import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { FieldError } from '@/components/ui/field-error';
import { NumberField } from '@/components/ui/number-field';
import { Text } from '@/components/ui/text';
import { getItem } from '@/lib/domain/arrays';
import { formatSeconds, MS_PER_SECOND } from '@/lib/domain/durations';
import { correctSetTime } from '@/lib/domain/session-draft';
import { isInRange, parseHoldTime, stepWithinRange } from '@/lib/domain/text-input';
import { useSessionCommands } from '@/lib/hooks/use-active-session';
import type { SessionDraft } from '@/types/active-session';

interface Props {
  draft: SessionDraft;
  setIndex: number;
  onClose: () => void;
}

export function CorrectionDialog({ draft, setIndex, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { editDraft } = useSessionCommands();
  const [text, setText] = useState(formatSeconds(getItem(draft.actualTimesMs, setIndex)));

  const range = { min: 0, max: getItem(draft.measuredTimesMs, setIndex) };
  const seconds = formatSeconds(range.max);
  const enteredMs = parseHoldTime(text);
  const isValid = enteredMs !== null && isInRange(enteredMs, range);

  return (
    <ConfirmDialog
      title={t('summary.correctionTitle', { set: setIndex + 1 })}
      message={t('summary.correctionMessage', { seconds })}
      confirmLabel={t('summary.correctionConfirm')}
      confirmVariant="primary"
      isConfirmDisabled={!isValid}
      onConfirm={() => {
        if (isValid) editDraft((current) => correctSetTime(current, setIndex, enteredMs));
        onClose();
      }}
      onCancel={onClose}
    >
      <View className="gap-1.5">
        <Text variant="caption">{t('summary.correctionLabel')}</Text>
        <NumberField
          label={t('summary.correctionLabel')}
          inputMode="decimal"
          text={text}
          isInvalid={!isValid}
          onChangeText={setText}
          onStep={(direction) =>
            setText(formatSeconds(stepWithinRange(enteredMs, direction * MS_PER_SECOND, range)))
          }
        />
        {!isValid && <FieldError message={t('summary.correctionError', { seconds })} />}
      </View>
    </ConfirmDialog>
  );
}
