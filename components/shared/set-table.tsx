import { memo, type ReactElement, startTransition, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Separator } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatHoldTime, formatMinutesSeconds } from '@/lib/domain/durations';
import { formatShortExerciseName } from '@/lib/i18n/labels';
import { mergeClassNames } from '@/lib/theme/merge-class-names';
import type { Exercise } from '@/types/variant';

/** The largest workout has 400 sets, which would push the rest of the screen out of reach. */
const INITIAL_ROW_COUNT = 8;
const ROWS_PER_EXPANSION = 50;

const ROW_CLASS_NAME = 'min-h-11 flex-row items-center gap-2 py-1';

interface SetTableRow extends Exercise {
  targetMs: number | null;
  /** null for a set that was not reached. */
  actualMs: number | null;
}

interface RowProps extends SetTableRow {
  setIndex: number;
  onPress?: (setIndex: number) => void;
}

const SetRow = memo(function SetRow({ setIndex, onPress, ...row }: RowProps): ReactElement {
  const { t } = useTranslation();
  const { targetMs, actualMs } = row;
  const exercise = formatShortExerciseName(t, row);
  const target = targetMs === null ? null : formatMinutesSeconds(targetMs);
  const time = actualMs === null ? t('summary.notDone') : formatHoldTime(actualMs);
  const labelValues = { set: setIndex + 1, exercise, target, time };
  const isShort = actualMs !== null && actualMs < (targetMs ?? 0);

  const cells = (
    <>
      <Text variant="caption" isCompact className="min-w-3">
        {setIndex + 1}
      </Text>
      <Text variant={actualMs === null ? 'secondary' : 'body'} isCompact className="flex-1">
        {exercise}
      </Text>
      <Text variant="display" className="text-[20px] leading-6 text-muted-foreground">
        {target}
      </Text>
      <Text
        variant={actualMs === null ? 'caption' : 'display'}
        isCompact
        className={mergeClassNames('min-w-20 text-right', isShort && 'text-destructive')}
      >
        {time}
      </Text>
    </>
  );

  if (onPress === undefined || actualMs === null) {
    return (
      <View accessible className={ROW_CLASS_NAME}>
        {cells}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t(target ? 'summary.setLabelWithTarget' : 'summary.setLabel', labelValues)}
      accessibilityHint={t('summary.correctionHint')}
      className={ROW_CLASS_NAME}
      onPress={() => onPress(setIndex)}
    >
      {cells}
    </Touchable>
  );
});

interface Props {
  rows: readonly SetTableRow[];
  footnote: string | null;
  onRowPress?: (setIndex: number) => void;
}

export function SetTable({ rows, footnote, onRowPress }: Props): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = rows.length - visibleCount;

  return (
    <Card className="py-1">
      <View aria-hidden className="flex-row gap-2 pt-2">
        <Text variant="caption" isCompact className="flex-1">
          {t('summary.sets')}
        </Text>
        <Text variant="caption" isCompact>
          {rows.some((row) => row.targetMs !== null) && t('summary.target')}
        </Text>
        <Text variant="caption" isCompact className="min-w-20 text-right">
          {t('summary.held')}
        </Text>
      </View>
      {rows.slice(0, visibleCount).map(({ variantId, side, targetMs, actualMs }, setIndex) => (
        <View key={setIndex}>
          {setIndex > 0 && <Separator />}
          <SetRow {...{ variantId, side, targetMs, actualMs, setIndex }} onPress={onRowPress} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <Touchable
          className="items-center justify-center border-t border-border"
          onPress={() => startTransition(() => setVisibleCount(visibleCount + ROWS_PER_EXPANSION))}
        >
          <Text variant="label" className="text-center text-accent-foreground">
            {t('summary.showMoreSets', { remaining: hiddenCount })}
          </Text>
        </Touchable>
      )}
      {footnote !== null && (
        <View className="border-t border-border py-2">
          <Text variant="caption">{footnote}</Text>
        </View>
      )}
    </Card>
  );
}
