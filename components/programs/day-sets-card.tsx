import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExerciseRow } from '@/components/shared/exercise-row';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { groupRepeatedSets } from '@/lib/domain/sets';
import { formatSetsOverview } from '@/lib/i18n/labels';
import type { ProgramDay } from '@/types/program';

export function DaySetsCard({ day }: { day: ProgramDay }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="py-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 py-3">
        <Text role="heading" variant="title">
          {t('common.day', { day: day.dayIndex })}
        </Text>
        <Text variant="caption">
          {day.isRest ? t('programs.restDay') : formatSetsOverview(t, day.sets)}
        </Text>
      </View>
      {day.isRest && (
        <View className="border-t border-border py-3">
          <Text variant="secondary">{t('programs.restDayMessage')}</Text>
        </View>
      )}
      {groupRepeatedSets(day.sets).map(({ set, count }, index) => (
        <ExerciseRow key={index} step={set} count={count} />
      ))}
    </Card>
  );
}
