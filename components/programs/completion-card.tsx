import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { formatMinutesSeconds } from '@/lib/domain/durations';
import { getProgram, getProgramDay, getSuggestedProgramId } from '@/lib/domain/programs';
import { calculateHoldMs } from '@/lib/domain/sets';
import type { Program, ProgramDay } from '@/types/program';

function DayHoldTime({ day }: { day: ProgramDay }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-1 items-center">
      <Text variant="display" className="text-3xl text-primary-foreground">
        {formatMinutesSeconds(calculateHoldMs(day.sets))}
      </Text>
      <Text className="text-sm text-primary-foreground">
        {t('common.day', { day: day.dayIndex })}
      </Text>
    </View>
  );
}

/** Compares a finished program's first and last day, and suggests the next program. */
export function CompletionCard({ program }: { program: Program }): ReactElement {
  const { t } = useTranslation();
  const suggested = getProgram(getSuggestedProgramId(program.id));
  return (
    <View className="gap-3 rounded-2xl bg-primary p-4">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="label" className="text-sm text-primary-foreground">
            {t(program.nameKey)}
          </Text>
          <Text role="heading" variant="display" className="text-3xl text-primary-foreground">
            {t('programs.finishedTitle')}
          </Text>
        </View>
        <Icon icon={Award} size={44} strokeWidth={1.5} color="primaryForeground" />
      </View>
      <View className="rounded-xl bg-primary-deep p-2.5">
        <Text className="text-center text-sm text-primary-foreground">
          {t('programs.finishedComparison')}
        </Text>
        <View className="flex-row items-center">
          <DayHoldTime day={getProgramDay(program.id, 1)} />
          <Icon icon={ArrowRight} size={24} color="primaryForeground" />
          <DayHoldTime day={getProgramDay(program.id, program.dayCount)} />
        </View>
      </View>
      <Button
        variant="inverse"
        label={t('programs.suggestion', { program: t(suggested.nameKey) })}
        onPress={() => router.push(`/program/${suggested.id}`)}
      />
    </View>
  );
}
