import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/shared/query-view';
import { Card } from '@/components/ui/card';
import { OptionGroup } from '@/components/ui/option-group';
import { Text } from '@/components/ui/text';
import {
  type BestHoldSeries,
  calculateChangeMs,
  CHART_RANGES,
  type ChartRange,
  findPeak,
} from '@/lib/domain/chart-series';
import { formatHoldTime, formatDifference } from '@/lib/domain/durations';
import { useDateFormats } from '@/lib/hooks/use-calendar';
import { useBestHoldSeries } from '@/lib/hooks/use-chart-series';
import type { LocalDate } from '@/types/calendar';
import type { VariantId } from '@/types/variant';

import { ChartHeading } from './chart-heading';
import { LineChart } from './line-chart';

function SeriesView({
  series,
  emptyHint,
}: {
  series: BestHoldSeries;
  emptyHint: string;
}): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useDateFormats();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const selected = series.points.find((point) => point.date === selectedDate);
  const shown = selected ?? findPeak(series.points);
  const changeMs = calculateChangeMs(series.points);

  return (
    <>
      <ChartHeading
        caption={selected ? formatRelativeDate(selected.date) : t('progress.bestPerDay')}
        value={shown ? formatHoldTime(shown.durationMs) : '–'}
      >
        {changeMs !== null && (
          <Text
            variant="label"
            className={`text-sm ${changeMs > 0 ? 'text-success' : 'text-muted-foreground'}`}
          >
            {t(`progress.change.${series.range}`, { change: formatDifference(changeMs) })}
          </Text>
        )}
      </ChartHeading>
      <LineChart
        series={series}
        selectedDate={selectedDate}
        onSelectDate={setSelectedDate}
        emptyHint={emptyHint}
      />
    </>
  );
}

interface Props {
  variantId: VariantId;
  hasSessions: boolean;
}

export function BestHoldCard({ variantId, hasSessions }: Props): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useState<ChartRange>('days30');
  const emptyHint = t(hasSessions ? 'progress.emptyRangeHint' : 'progress.emptyHint');
  return (
    <Card className="gap-1.5 py-3">
      <QueryView query={useBestHoldSeries(variantId, range)}>
        {/* The key clears the touched point when the series changes. */}
        {(series) => (
          <SeriesView key={`${variantId} ${range}`} series={series} emptyHint={emptyHint} />
        )}
      </QueryView>
      <OptionGroup
        label={t('progress.range')}
        options={CHART_RANGES.map((value) => ({ value, label: t(`progress.ranges.${value}`) }))}
        value={range}
        onChange={setRange}
      />
    </Card>
  );
}
