import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlankFigure } from '@/components/shared/plank-figure';
import { Separator } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatSessionTotal } from '@/lib/domain/durations';
import { toTimeOfDay } from '@/lib/domain/local-date';
import { useDateFormats } from '@/lib/hooks/use-calendar';
import { formatSessionTitle, joinLabels } from '@/lib/i18n/labels';
import { useServices } from '@/lib/services/context';
import { mergeClassNames } from '@/lib/theme/merge-class-names';
import { useIsLargeText, useIsSmallWindow } from '@/lib/theme/window';
import type { HistoryEntry } from '@/types/session';

import { SessionBadges } from './session-badges';

function formatSetCount(t: TFunction, entry: HistoryEntry): string {
  const count = entry.plannedSetCount;
  if (entry.source === 'free') return t('timer.freeHold');
  if (entry.status === 'completed') return t('common.setCount', { count });
  return t('history.completedSets', { done: entry.completedSetCount, count });
}

interface Props {
  entry: HistoryEntry;
  isFirstOfDate: boolean;
  isLastOfDate: boolean;
}

/** The rows of one date join into one card under a date heading. */
export const HistoryRow = memo(function HistoryRow({
  entry,
  isFirstOfDate,
  isLastOfDate,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTimeOfDay } = useDateFormats();
  const startTime = toTimeOfDay(useServices().clock.toLocalTime(entry.startedAt));
  const isLargeText = useIsLargeText();
  const figureWidth = useIsSmallWindow() ? 40 : 52;

  return (
    <View>
      {isFirstOfDate && (
        <Text role="heading" variant="title" className="pb-2 pt-3">
          {formatRelativeDate(entry.localDate)}
        </Text>
      )}
      <View
        className={mergeClassNames(
          'border-x border-border bg-card px-3',
          isFirstOfDate && 'rounded-t-2xl border-t',
          isLastOfDate && 'rounded-b-2xl border-b',
        )}
      >
        {!isFirstOfDate && <Separator />}
        <Touchable
          className="flex-row items-center gap-3 py-3"
          onPress={() => router.navigate(`/session/${entry.id}`)}
        >
          {!isLargeText && (
            <View className="h-12 justify-center rounded-lg bg-accent px-0.5">
              <PlankFigure variantId={entry.variantId} side={entry.side} width={figureWidth} />
            </View>
          )}
          <View className="flex-1">
            <Text variant="label">{formatSessionTitle(t, entry)}</Text>
            <Text variant="caption">
              {joinLabels(formatTimeOfDay(startTime), formatSetCount(t, entry))}
            </Text>
          </View>
          <View className="-my-1 items-end gap-0.5">
            <Text variant="display">{formatSessionTotal(entry)}</Text>
            <SessionBadges entry={entry} />
          </View>
        </Touchable>
      </View>
    </View>
  );
});
