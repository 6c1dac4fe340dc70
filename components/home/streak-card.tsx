import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DayCircle, type DayCircleState } from '@/components/shared/day-circle';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { getWeekday } from '@/lib/domain/local-date';
import { listDayStatuses, type DayStatus } from '@/lib/domain/streak';
import { useCalendar, useDateFormats } from '@/lib/hooks/use-calendar';
import type { TrainingLog } from '@/types/program';
import type { TrainingOverview } from '@/types/session';

const CIRCLE_STATES: Record<DayStatus['state'], DayCircleState> = {
  trained: 'done',
  rest: 'rest',
  open: 'next',
  missed: 'empty',
  upcoming: 'empty',
};

function WeekRow({ log }: { log: TrainingLog }): ReactElement {
  const { t } = useTranslation();
  const { today, firstWeekday } = useCalendar();
  const { formatWeekday, formatWeekdayInitial } = useDateFormats();
  return (
    <View className="flex-row justify-between">
      {listDayStatuses(log, today, firstWeekday).map(({ date, state }) => (
        <View
          key={date}
          accessible
          role="img"
          aria-label={`${formatWeekday(getWeekday(date))}, ${t(`home.dayStatus.${state}`)}`}
          className="items-center gap-1"
        >
          <DayCircle state={CIRCLE_STATES[state]} size={32} />
          <Text
            variant="caption"
            isCompact
            className={date === today ? 'font-strong text-xs text-foreground' : 'text-xs'}
          >
            {formatWeekdayInitial(getWeekday(date))}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface Props {
  overview: TrainingOverview;
  dayCount: number;
}

export function StreakCard({ overview, dayCount }: Props): ReactElement {
  const { t } = useTranslation();
  const unit = t('home.streak', { count: dayCount });
  const hasStreak = dayCount > 0;
  return (
    <Card className="gap-2 py-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <View
          accessible
          role="group"
          aria-label={`${dayCount} ${unit}`}
          className="shrink flex-row items-center gap-2"
        >
          <Icon
            icon={Flame}
            size={28}
            color={hasStreak ? 'streak' : 'mutedForeground'}
            isFilled={hasStreak}
          />
          <Text variant="display" className="text-4xl">
            {dayCount}
          </Text>
          <Text variant="label" className="shrink">
            {unit}
          </Text>
        </View>
        {overview.longestStreak > 0 && (
          <Text variant="caption">{t('home.longest', { count: overview.longestStreak })}</Text>
        )}
      </View>
      {overview.hasSessions && <WeekRow log={overview.log} />}
    </Card>
  );
}
