import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { type BestHoldSeries, findPeak } from '@/lib/domain/chart-series';
import { formatHoldTime, formatMinutesSeconds } from '@/lib/domain/durations';
import { addCalendarDays, countDaysBetween } from '@/lib/domain/local-date';
import { useDateFormats } from '@/lib/hooks/use-calendar';
import { useThemeColors } from '@/lib/theme/use-theme-colors';
import type { LocalDate } from '@/types/calendar';

import { calculateLineChartLayout, findNearestPoint, PLOT_HEIGHT } from './line-chart-layout';

/** With more points, the dots would merge and the line gets thinner instead. */
const MAX_DOT_COUNT = 40;
/** Used until the first layout event. */
const ESTIMATED_WIDTH = 280;
const AXIS_LABEL_HEIGHT = 16;

interface Props {
  series: BestHoldSeries;
  selectedDate: LocalDate | null;
  onSelectDate: (date: LocalDate | null) => void;
  emptyHint: string;
}

function DateAxis({ series: { startDate, endDate } }: Pick<Props, 'series'>): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormats();
  const middleDate = addCalendarDays(
    startDate,
    Math.round(countDaysBetween(startDate, endDate) / 2),
  );
  const labels = [formatShortDate(startDate), formatShortDate(middleDate), t('common.today')];
  return (
    <View aria-hidden className="flex-row justify-between gap-1">
      {labels.map((label) => (
        <Text
          key={label}
          variant="caption"
          allowFontScaling={false}
          className="text-[11px] leading-4"
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

export function LineChart({ series, selectedDate, onSelectDate, emptyHint }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { formatShortDate } = useDateFormats();
  const [width, setWidth] = useState(ESTIMATED_WIDTH);
  const { ticks, points, linePath, areaPath } = useMemo(
    () => calculateLineChartLayout(series, width),
    [series, width],
  );
  const peak = findPeak(points);
  const selected = points.find((point) => point.date === selectedDate);
  const hasDots = points.length <= MAX_DOT_COUNT;
  const color = colors.accentForeground;
  const summary = peak
    ? t('progress.lineSummary', {
        count: series.points.length,
        best: formatHoldTime(peak.durationMs),
        date: formatShortDate(peak.date),
      })
    : emptyHint;

  function selectNearestPoint(event: GestureResponderEvent): void {
    onSelectDate(findNearestPoint(points, event.nativeEvent.locationX)?.date ?? null);
  }

  return (
    <View className="flex-row">
      <View aria-hidden className="w-10">
        {ticks.map(({ durationMs, y }) => (
          <Text
            key={durationMs}
            variant="caption"
            allowFontScaling={false}
            className="absolute text-[11px] leading-4"
            style={{ top: y - AXIS_LABEL_HEIGHT / 2 }}
          >
            {formatMinutesSeconds(durationMs)}
          </Text>
        ))}
      </View>
      <View
        className="flex-1"
        onLayout={(event) => setWidth(event.nativeEvent.layout.width || ESTIMATED_WIDTH)}
      >
        <Svg aria-hidden width={width} height={PLOT_HEIGHT}>
          {ticks.map(({ durationMs, y }) => (
            <Line key={durationMs} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
          ))}
          {points.length > 1 && (
            <>
              <Path d={areaPath} fill={color} fillOpacity={0.13} />
              <Path
                d={linePath}
                fill="none"
                stroke={color}
                strokeWidth={hasDots ? 2.5 : 2}
                strokeLinejoin="round"
              />
            </>
          )}
          {hasDots &&
            points.map(({ date, x, y }) => <Circle key={date} cx={x} cy={y} r={3} fill={color} />)}
          {peak && <Circle cx={peak.x} cy={peak.y} r={6} fill={colors.recordMarker} />}
          {selected && (
            <>
              <Line
                x1={selected.x}
                x2={selected.x}
                y1={0}
                y2={PLOT_HEIGHT}
                stroke={color}
                strokeDasharray="3 3"
              />
              <Circle
                cx={selected.x}
                cy={selected.y}
                r={6}
                fill={colors.card}
                stroke={color}
                strokeWidth={3}
              />
            </>
          )}
        </Svg>
        {/* A layer of its own, so that locationX is relative to the plot and not to a shape. */}
        <View
          accessible
          role="img"
          aria-label={summary}
          className="absolute inset-x-0 top-0 items-center justify-center"
          style={{ height: PLOT_HEIGHT }}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectNearestPoint}
          onResponderMove={selectNearestPoint}
        >
          {peak === null && (
            <View className="rounded-xl bg-accent px-3 py-2">
              <Text
                variant="label"
                isCompact
                className="text-center text-sm text-accent-foreground"
              >
                {emptyHint}
              </Text>
            </View>
          )}
        </View>
        <DateAxis series={series} />
      </View>
    </View>
  );
}
