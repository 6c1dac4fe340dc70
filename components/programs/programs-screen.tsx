import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { TabContent } from '@/components/layout/screen-content';
import { PlankFigure } from '@/components/shared/plank-figure';
import { QueryView } from '@/components/shared/query-view';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { getProgramProgress, type ProgramProgress } from '@/lib/domain/program-progress';
import { PROGRAM_IDS } from '@/lib/domain/programs';
import { useCalendar } from '@/lib/hooks/use-calendar';
import { useTrainingOverview } from '@/lib/hooks/use-training';
import { formatDayProgress } from '@/lib/i18n/labels';
import { useIsSmallWindow } from '@/lib/theme/window';
import type { ProgramId } from '@/types/program';
import type { VariantId } from '@/types/variant';

const COVER_VARIANTS: Record<ProgramId, VariantId> = {
  'beginner-30': 'classic',
  'advanced-30': 'pushup',
  'side-dynamic-21': 'side',
};

function ProgramCard({ progress }: { progress: ProgramProgress }): ReactElement {
  const { t } = useTranslation();
  const figureWidth = useIsSmallWindow() ? 72 : 96;
  const { program, enrollment, doneDayCount } = progress;
  const isActive = enrollment?.status === 'active';
  const isCompleted = progress.state === 'finished';
  const inactiveLabel = t(isCompleted ? 'programs.view' : 'common.start');
  const actionLabel = isActive ? t('programs.resume') : inactiveLabel;

  return (
    <Card className={isActive ? 'gap-3 border-2 border-primary p-[15px]' : 'gap-3'}>
      <View className="flex-row gap-2">
        <View className="flex-1 items-start gap-1.5">
          {isActive && <Badge tone="accent" label={t('programs.active')} />}
          {isCompleted && <Badge tone="record" icon={Check} label={t('programs.completed')} />}
          {enrollment === null && <Badge label={t(`programs.levels.${program.level}`)} />}
          <Text role="heading" variant="title">
            {t(program.nameKey)}
          </Text>
        </View>
        <PlankFigure variantId={COVER_VARIANTS[program.id]} width={figureWidth} />
      </View>
      <Text variant="caption" className="-mt-2.5">
        {t(`programs.${program.id}.description`)}
      </Text>
      <View className="flex-row flex-wrap items-center justify-end gap-3">
        <View className="grow gap-1.5">
          <Text variant="caption">{formatDayProgress(t, progress)}</Text>
          <ProgressBar label={t(program.nameKey)} value={doneDayCount} max={program.dayCount} />
        </View>
        <Button
          size="small"
          variant={isActive ? 'primary' : 'outline'}
          label={actionLabel}
          aria-label={`${actionLabel}: ${t(program.nameKey)}`}
          className="min-w-[104px]"
          onPress={() => router.navigate(`/program/${program.id}`)}
        />
      </View>
    </Card>
  );
}

export function ProgramsScreen(): ReactElement {
  const { t } = useTranslation();
  const { today } = useCalendar();
  return (
    <Screen title={t('tabs.programs')}>
      <QueryView query={useTrainingOverview()}>
        {({ log }) => (
          <TabContent>
            {PROGRAM_IDS.map((id) => (
              <ProgramCard key={id} progress={getProgramProgress(log, id, today)} />
            ))}
          </TabContent>
        )}
      </QueryView>
    </Screen>
  );
}
