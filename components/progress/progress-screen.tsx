import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import Flame from 'lucide-react-native/icons/flame';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { TabContent } from '@/components/layout/screen-content';
import { QueryView } from '@/components/shared/query-view';
import { VariantChips } from '@/components/shared/variant-chips';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useWeeklyTotals } from '@/lib/hooks/use-chart-series';
import { useStreak, useTrainingOverview } from '@/lib/hooks/use-training';
import type { ColorName } from '@/lib/theme/colors';
import type { TrainingOverview } from '@/types/session';
import type { VariantId } from '@/types/variant';

import { BestHoldCard } from './best-hold-card';
import { WeeklyChart } from './weekly-chart';

interface TileProps {
  icon: LucideIcon;
  color: ColorName;
  label: string;
  dayCount: number;
}

function StreakTile({ icon, color, label, dayCount }: TileProps): ReactElement {
  const { t } = useTranslation();
  const unit = t('common.dayUnit', { count: dayCount });
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}, ${dayCount} ${unit}`}
      className="flex-1 flex-row items-center gap-2.5 px-3 py-2"
    >
      <Icon icon={icon} color={color} size={24} />
      <View className="flex-1">
        <Text variant="caption" isCompact>
          {label}
        </Text>
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <Text variant="display" className="text-3xl">
            {dayCount}
          </Text>
          <Text variant="caption" isCompact>
            {unit}
          </Text>
        </View>
      </View>
    </Card>
  );
}

function ProgressContent({ overview }: { overview: TrainingOverview }): ReactElement {
  const { t } = useTranslation();
  const { dayCount } = useStreak(overview.log);
  const [variantId, setVariantId] = useState<VariantId>('classic');
  return (
    <TabContent>
      <View className="flex-row gap-3">
        <StreakTile
          icon={Flame}
          color="streak"
          label={t('progress.currentStreak')}
          dayCount={dayCount}
        />
        <StreakTile
          icon={Award}
          color="accentForeground"
          label={t('progress.longestStreak')}
          dayCount={overview.longestStreak}
        />
      </View>
      <VariantChips<never> value={variantId} onChange={setVariantId} />
      <BestHoldCard variantId={variantId} hasSessions={overview.hasSessions} />
      <Card className="py-3">
        <QueryView query={useWeeklyTotals()}>{(weeks) => <WeeklyChart weeks={weeks} />}</QueryView>
      </Card>
    </TabContent>
  );
}

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.progress')}>
      <QueryView query={useTrainingOverview()}>
        {(overview) => <ProgressContent overview={overview} />}
      </QueryView>
    </Screen>
  );
}
