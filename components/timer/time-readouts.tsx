import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import {
  formatMinutesSeconds,
  formatSignedSeconds,
  formatTimerDisplay,
  MS_PER_SECOND,
  MS_PER_TENTH,
} from '@/lib/domain/durations';
import { getCurrentPhase, getSessionRemainingMs } from '@/lib/domain/timer/selectors';
import { usePhaseElapsedMs } from '@/lib/hooks/use-phase-elapsed';
import type { ActiveTimer } from '@/types/timer';

// These are the only components that re-render as time passes.

const STANDARD_DISPLAY_LENGTH = 'mm:ss.t'.length;

interface Props {
  timer: ActiveTimer;
}

export function TimeDisplay({ timer, fontSize }: Props & { fontSize: number }): ReactElement {
  const elapsedMs = usePhaseElapsedMs(timer, MS_PER_TENTH);
  const text = formatTimerDisplay(elapsedMs, getCurrentPhase(timer).durationMs);
  // A free hold left running past 99 minutes has more digits.
  const fittedSize = (fontSize * STANDARD_DISPLAY_LENGTH) / text.length;
  const lineHeight = fontSize * 1.2;
  return (
    <Text
      role="timer"
      variant="display"
      allowFontScaling={false}
      className="text-white"
      style={{ fontSize: fittedSize, lineHeight }}
    >
      {text.slice(0, -2)}
      <Text
        variant="display"
        allowFontScaling={false}
        className="text-white/80"
        style={{ fontSize: fittedSize * 0.46, lineHeight }}
      >
        {text.slice(-2)}
      </Text>
    </Text>
  );
}

export function SessionTimeLeft({ timer }: Props): string {
  const { t } = useTranslation();
  const remainingMs = getSessionRemainingMs(timer, usePhaseElapsedMs(timer, MS_PER_SECOND));
  return t('timer.timeLeft', { time: formatMinutesSeconds(remainingMs) });
}

export function RecordMargin({ timer, recordMs }: Props & { recordMs: number }): string {
  return formatSignedSeconds(usePhaseElapsedMs(timer, MS_PER_TENTH) - recordMs);
}
