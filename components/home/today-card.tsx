import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flame from 'lucide-react-native/icons/flame';
import Moon from 'lucide-react-native/icons/moon';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CompletionCard } from '@/components/programs/completion-card';
import { PlankFigure } from '@/components/shared/plank-figure';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getItem } from '@/lib/domain/arrays';
import { addCalendarDays } from '@/lib/domain/local-date';
import type { OngoingProgress, ProgramProgress } from '@/lib/domain/program-progress';
import type { Streak } from '@/lib/domain/streak';
import { useStartSession } from '@/lib/hooks/use-active-session';
import { useCalendar, useDateFormats } from '@/lib/hooks/use-calendar';
import { formatDayProgress, formatSetsOverview, joinLabels } from '@/lib/i18n/labels';
import { useIsLargeText, useIsSmallWindow } from '@/lib/theme/window';

interface LayoutProps {
  progress: OngoingProgress;
  title: string;
  subtitle: string;
  illustration: ReactNode;
  children: ReactNode;
}

function CardLayout({
  progress,
  title,
  subtitle,
  illustration,
  children,
}: LayoutProps): ReactElement {
  const { t } = useTranslation();
  const { program, doneDayCount, state } = progress;
  const isLargeText = useIsLargeText();
  const sentenceSize = useIsSmallWindow() ? 'text-3xl' : 'text-4xl';
  return (
    <View className="gap-3.5 rounded-2xl bg-primary p-4">
      <View>
        <Text variant="label" className="text-sm text-primary-foreground">
          {t(program.nameKey)}
        </Text>
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Text
              role="heading"
              variant="display"
              className={`text-primary-foreground ${state === 'ready' ? 'text-5xl' : sentenceSize}`}
            >
              {title}
            </Text>
            <Text className="text-primary-foreground">{subtitle}</Text>
          </View>
          {!isLargeText && illustration}
        </View>
      </View>
      <ProgressBar
        isOnPrimary
        label={formatDayProgress(t, progress)}
        value={doneDayCount}
        max={program.dayCount}
      />
      {children}
    </View>
  );
}

interface Props<Progress> {
  progress: Progress;
  streak: Streak;
}

function ReadyCard({ progress, streak }: Props<OngoingProgress>): ReactElement {
  const { t } = useTranslation();
  const startSession = useStartSession();
  const figureWidth = useIsSmallWindow() ? 100 : 156;
  const { programId, dayIndex: day, sets } = progress.nextDay;
  return (
    <CardLayout
      progress={progress}
      title={t('common.day', { day })}
      subtitle={formatSetsOverview(t, sets)}
      illustration={
        <PlankFigure
          variantId={getItem(sets, 0).variantId}
          width={figureWidth}
          color="primaryForeground"
        />
      }
    >
      {streak.pendingRest && (
        <View className="flex-row items-center gap-2">
          <Icon icon={Flame} size={16} color="primaryForeground" isFilled />
          <Text variant="label" className="flex-1 text-sm text-primary-foreground">
            {t('home.keepStreak', { day })}
          </Text>
        </View>
      )}
      <Button
        variant="inverse"
        icon={Play}
        isIconFilled
        label={t('programs.startDay', { day })}
        onPress={() => startSession({ source: 'program', programId })}
      />
    </CardLayout>
  );
}

function NextDayPreview({ progress }: { progress: OngoingProgress }): ReactElement {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const { formatRelativeDate } = useDateFormats();
  const { nextDay, opensOn, isRestTomorrow } = progress;
  const opensTomorrow = opensOn === addCalendarDays(today, 1);
  const dateLabel = opensTomorrow ? t('home.tomorrow') : formatRelativeDate(opensOn);
  return (
    <Touchable
      accessibilityHint={t('home.viewProgram')}
      className="flex-row items-center gap-3 rounded-xl bg-primary-deep px-4 py-2.5"
      onPress={() => router.navigate(`/program/${nextDay.programId}`)}
    >
      <View className="flex-1">
        <Text className="text-sm text-primary-foreground">
          {isRestTomorrow ? t('home.restTomorrow', { date: dateLabel }) : dateLabel}
        </Text>
        <Text variant="label" className="text-primary-foreground">
          {joinLabels(
            t('common.day', { day: nextDay.dayIndex }),
            formatSetsOverview(t, nextDay.sets),
          )}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="primaryForeground" />
    </Touchable>
  );
}

function WaitingCard({ progress, streak }: Props<OngoingProgress>): ReactElement {
  const { t } = useTranslation();
  const iconSize = useIsSmallWindow() ? 36 : 56;
  const isRest = progress.state === 'rest';
  const restMessage = t(
    streak.dayCount > 0 ? 'home.restDayMessage' : 'home.restDayMessageNoStreak',
  );
  return (
    <CardLayout
      progress={progress}
      title={t(isRest ? 'programs.restDay' : 'home.doneForToday')}
      subtitle={isRest ? restMessage : formatDayProgress(t, progress)}
      illustration={
        <Icon
          icon={isRest ? Moon : CircleCheck}
          size={iconSize}
          strokeWidth={1.5}
          color="primaryForeground"
        />
      }
    >
      <NextDayPreview progress={progress} />
    </CardLayout>
  );
}

export function TodayCard({ progress, streak }: Props<ProgramProgress>): ReactElement {
  if (progress.state === 'finished') return <CompletionCard program={progress.program} />;
  if (progress.state === 'ready') return <ReadyCard progress={progress} streak={streak} />;
  return <WaitingCard progress={progress} streak={streak} />;
}
