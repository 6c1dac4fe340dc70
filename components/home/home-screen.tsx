import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenFrame } from '@/components/layout/screen';
import { TabContent } from '@/components/layout/screen-content';
import { PlankFigure } from '@/components/shared/plank-figure';
import { QueryView } from '@/components/shared/query-view';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { getCurrentProgress } from '@/lib/domain/program-progress';
import { useCalendar } from '@/lib/hooks/use-calendar';
import { useStreak, useTrainingOverview } from '@/lib/hooks/use-training';
import type { TrainingOverview } from '@/types/session';

import { BestHolds } from './best-holds';
import { NoProgramCards } from './no-program-cards';
import { StreakCard } from './streak-card';
import { TodayCard } from './today-card';

function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="h-14 flex-row items-center pl-4 pr-1.5">
      <View className="h-8 w-8 items-center justify-center rounded-lg bg-primary">
        <PlankFigure variantId="classic" width={27} color="primaryForeground" />
      </View>
      <Text role="heading" variant="display" className="flex-1 pl-2 text-[28px] leading-[34px]">
        Plankline
      </Text>
      <IconButton
        icon={Bell}
        label={t('reminders.title')}
        onPress={() => router.navigate('/reminders')}
      />
      <IconButton
        icon={Settings}
        label={t('settings.title')}
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}

function HomeContent({ overview }: { overview: TrainingOverview }): ReactElement {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const streak = useStreak(overview.log);
  const progress = getCurrentProgress(overview.log, today);

  return (
    <TabContent>
      <StreakCard overview={overview} dayCount={streak.dayCount} />
      {progress === null ? (
        <NoProgramCards hasSessions={overview.hasSessions} />
      ) : (
        <>
          <TodayCard progress={progress} streak={streak} />
          <Button
            variant="outline"
            icon={Zap}
            label={t('home.quickHold')}
            onPress={() => router.navigate('/quick-hold')}
          />
        </>
      )}
      <BestHolds records={overview.records} />
    </TabContent>
  );
}

export function HomeScreen(): ReactElement {
  return (
    <ScreenFrame>
      <HomeHeader />
      <QueryView query={useTrainingOverview()}>
        {(overview) => <HomeContent overview={overview} />}
      </QueryView>
    </ScreenFrame>
  );
}
