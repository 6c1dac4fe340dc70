import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getItem } from '@/lib/domain/arrays';
import { formatMinutesSeconds } from '@/lib/domain/durations';
import { useDateFormats } from '@/lib/hooks/use-calendar';
import { useThemeColors } from '@/lib/theme/use-theme-colors';
import type { DatedDuration } from '@/types/session';

import { ChartHeading } from './chart-heading';

const BAR_WIDTH = 36;
const MAX_BAR_HEIGHT = 60;
/** An empty week keeps a visible baseline. */
const MIN_BAR_HEIGHT = 3;

/** weeks is ordered oldest first and ends with the current week. */
export function WeeklyChart({ weeks }: { weeks: readonly DatedDuration[] }): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { formatDayMonth } = useDateFormats();
  const currentIndex = weeks.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(currentIndex);
  const maxMs = Math.max(1, ...weeks.map((week) => week.durationMs));

  function getCaption(index: number): string {
    if (index === currentIndex) return t('progress.thisWeek');
    return t('progress.weekOf', { date: formatDayMonth(getItem(weeks, index).date) });
  }

  return (
    <>
      <ChartHeading
        caption={getCaption(selectedIndex)}
        value={formatMinutesSeconds(getItem(weeks, selectedIndex).durationMs)}
      />
      <View role="group" aria-label={t('progress.weeklyChart')} className="-mx-2.5 -mt-1 flex-row">
        {weeks.map(({ date, durationMs }, index) => {
          const height = Math.max(MIN_BAR_HEIGHT, (durationMs / maxMs) * MAX_BAR_HEIGHT);
          const isSelected = index === selectedIndex;
          return (
            <Touchable
              key={date}
              aria-label={`${getCaption(index)}, ${formatMinutesSeconds(durationMs)}`}
              accessibilityState={{ selected: isSelected }}
              className="flex-1 items-center justify-end gap-0.5"
              onPress={() => setSelectedIndex(index)}
            >
              <Text variant="caption" allowFontScaling={false} className="text-[11px] leading-4">
                {durationMs > 0 ? formatMinutesSeconds(durationMs) : ' '}
              </Text>
              <Svg width={BAR_WIDTH} height={height}>
                <Rect
                  width={BAR_WIDTH}
                  height={height}
                  rx={Math.min(6, height / 2)}
                  fill={isSelected ? colors.primary : colors.chartBar}
                />
              </Svg>
              <Text variant="caption" allowFontScaling={false} className="text-[11px] leading-4">
                {formatDayMonth(date)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}
