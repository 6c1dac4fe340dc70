import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/screen';
import { StackContent } from '@/components/layout/screen-content';
import { QueryView } from '@/components/shared/query-view';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { findActiveEnrollment, findCurrentEnrollment } from '@/lib/domain/enrollment';
import { addCalendarDays } from '@/lib/domain/local-date';
import { getProgramProgress, type OngoingProgress } from '@/lib/domain/program-progress';
import { getProgram, getProgramDay } from '@/lib/domain/programs';
import { useStartSession } from '@/lib/hooks/use-active-session';
import { useCalendar, useDateFormats } from '@/lib/hooks/use-calendar';
import { useRestartProgram, useTrainingOverview } from '@/lib/hooks/use-training';
import type { Enrollment, ProgramId, TrainingLog } from '@/types/program';

import { CompletionCard } from './completion-card';
import { DaySetsCard } from './day-sets-card';
import { EnrollmentDialog } from './enrollment-dialog';
import { ProgramCalendar } from './program-calendar';

interface Props {
  log: TrainingLog;
  programId: ProgramId;
}

function findOtherEnrollment(log: TrainingLog, programId: ProgramId): Enrollment | null {
  const active = findActiveEnrollment(log.enrollments);
  return active?.programId === programId ? null : active;
}

function StartButton({
  log,
  progress,
}: {
  log: TrainingLog;
  progress: OngoingProgress;
}): ReactElement {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const { formatRelativeDate } = useDateFormats();
  const startSession = useStartSession();
  const [isConfirming, setIsConfirming] = useState(false);

  const { programId, dayIndex: day } = progress.nextDay;
  const isReady = progress.state === 'ready';
  const otherEnrollment = findOtherEnrollment(log, programId);

  function startDay(): void {
    setIsConfirming(false);
    startSession({ source: 'program', programId });
  }

  return (
    <>
      {!isReady && (
        <Text variant="caption" className="text-center">
          {progress.opensOn === addCalendarDays(today, 1)
            ? t('programs.opensTomorrow', { day })
            : t('programs.opensOn', { day, date: formatRelativeDate(progress.opensOn) })}
        </Text>
      )}
      <Button
        icon={isReady ? Play : Lock}
        isIconFilled={isReady}
        label={t('programs.startDay', { day })}
        disabled={!isReady}
        onPress={otherEnrollment ? () => setIsConfirming(true) : startDay}
      />
      {isConfirming && (
        <EnrollmentDialog
          log={log}
          otherEnrollment={otherEnrollment}
          onConfirm={startDay}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function RestartButton({ log, programId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const restart = useRestartProgram();
  const [isConfirming, setIsConfirming] = useState(false);
  if (findCurrentEnrollment(log.enrollments, programId) === null) return null;

  return (
    <>
      <IconButton
        icon={RotateCcw}
        label={t('programs.restart')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <EnrollmentDialog
          log={log}
          otherEnrollment={findOtherEnrollment(log, programId)}
          onConfirm={() => {
            setIsConfirming(false);
            restart.mutate(programId);
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function ProgramContent({ log, programId }: Props): ReactElement {
  const { today } = useCalendar();
  const [tappedDayIndex, setTappedDayIndex] = useState<number | null>(null);
  const progress = getProgramProgress(log, programId, today);
  const isFinished = progress.state === 'finished';
  const selectedDayIndex =
    tappedDayIndex ?? (isFinished ? progress.program.dayCount : progress.nextDay.dayIndex);

  return (
    <StackContent footer={!isFinished && <StartButton log={log} progress={progress} />}>
      {isFinished && <CompletionCard program={progress.program} />}
      <ProgramCalendar
        progress={progress}
        selectedDayIndex={selectedDayIndex}
        onSelectDay={setTappedDayIndex}
      />
      <DaySetsCard day={getProgramDay(programId, selectedDayIndex)} />
    </StackContent>
  );
}

export function ProgramDetailScreen({ programId }: { programId: ProgramId }): ReactElement {
  const { t } = useTranslation();
  const overview = useTrainingOverview();
  return (
    <Screen
      title={t(getProgram(programId).nameKey)}
      exit="back"
      action={overview.data && <RestartButton log={overview.data.log} programId={programId} />}
    >
      <QueryView query={overview}>
        {({ log }) => <ProgramContent log={log} programId={programId} />}
      </QueryView>
    </Screen>
  );
}
