import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { DayCircle } from '@/components/shared/day-circle';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { toLocalDate } from '@/lib/domain/local-date';
import { getCalendarDayState, type ProgramProgress } from '@/lib/domain/program-progress';
import { useDateFormats } from '@/lib/hooks/use-calendar';
import { formatDayProgress } from '@/lib/i18n/labels';
import { useServices } from '@/lib/services/context';

/** Below this width, seven 44 pt targets fit only if the card spans the whole screen. */
const MIN_PADDED_WINDOW_WIDTH = 360;

const LEGEND = [
  { state: 'done', icon: Check },
  { state: 'next', icon: Circle },
  { state: 'locked', icon: Lock },
  { state: 'rest', icon: Moon },
] as const;

interface Props {
  progress: ProgramProgress;
  selectedDayIndex: number;
  onSelectDay: (dayIndex: number) => void;
}

export function ProgramCalendar({ progress, selectedDayIndex, onSelectDay }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormats();
  const { clock } = useServices();
  const isNarrow = useWindowDimensions().width < MIN_PADDED_WINDOW_WIDTH;
  const { program, enrollment } = progress;

  return (
    <Card className={isNarrow ? '-mx-4 gap-2 rounded-none border-x-0 px-1' : 'gap-2 px-2'}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-2.5">
        <Text role="heading" variant="title">
          {formatDayProgress(t, progress)}
        </Text>
        {enrollment && (
          <Text variant="caption">
            {t('programs.started', {
              date: formatShortDate(toLocalDate(clock.toLocalTime(enrollment.startedAt))),
            })}
          </Text>
        )}
      </View>
      <View className="flex-row flex-wrap">
        {program.days.map((day) => {
          const state = getCalendarDayState(progress, day);
          const isSelected = day.dayIndex === selectedDayIndex;
          return (
            <Touchable
              key={day.dayIndex}
              aria-label={`${t('common.day', { day: day.dayIndex })}, ${t(`programs.dayStates.${state}`)}`}
              accessibilityState={{ selected: isSelected }}
              className="h-12 w-[14.28%] items-center justify-center"
              onPress={() => onSelectDay(day.dayIndex)}
            >
              {isSelected && state !== 'next' && (
                <View className="absolute h-[46px] w-[46px] rounded-full border-2 border-foreground" />
              )}
              <DayCircle state={state} size={isNarrow ? 38 : 40} dayIndex={day.dayIndex} />
            </Touchable>
          );
        })}
      </View>
      <View
        aria-hidden
        className="mx-2 flex-row flex-wrap justify-around gap-x-2 border-t border-border pt-3"
      >
        {LEGEND.map(({ state, icon }) => (
          <View key={state} className="flex-row items-center gap-1">
            <Icon icon={icon} size={14} color="mutedForeground" />
            <Text variant="caption" className={isNarrow ? 'text-xs' : undefined}>
              {t(`programs.dayStates.${state}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
