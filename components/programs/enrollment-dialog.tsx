import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { getProgram } from '@/lib/domain/programs';
import { useCalendar } from '@/lib/hooks/use-calendar';
import { useStreak } from '@/lib/hooks/use-training';
import type { Enrollment, TrainingLog } from '@/types/program';

interface Props {
  log: TrainingLog;
  /** The active enrollment in another program; null for a plain restart. */
  otherEnrollment: Enrollment | null;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Confirms a new enrollment that replaces an existing one, and warns if that affects the streak. */
export function EnrollmentDialog({
  log,
  otherEnrollment,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const { dayCount, pendingRest } = useStreak(log);
  const kind = otherEnrollment ? 'abandon' : 'restart';
  const program = otherEnrollment && t(getProgram(otherEnrollment.programId).nameKey);

  return (
    <ConfirmDialog
      title={t(`programs.${kind}Title`)}
      message={t(`programs.${kind}Message`, { program })}
      confirmLabel={t(`programs.${kind}Confirm`)}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      {pendingRest && (
        <Banner
          tone="record"
          icon={Flame}
          message={t(
            pendingRest.restDate === today ? 'programs.restDayWarning' : 'programs.streakWarning',
            { count: dayCount, day: pendingRest.nextDayIndex },
          )}
        />
      )}
    </ConfirmDialog>
  );
}
