import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextStyle, View } from 'react-native';

import { Text } from '@/components/ui/text';
import {
  formatMinutesSeconds,
  formatDifference,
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

function getDigitStyle(fontSize: number): TextStyle {
  return { fontSize, lineHeight: fontSize * 1.2 };
}

export function TimeDisplay({ timer, fontSize }: Props & { fontSize: number }): ReactElement {
  const elapsedMs = usePhaseElapsedMs(timer, MS_PER_TENTH);
  const text = formatTimerDisplay(elapsedMs, getCurrentPhase(timer).durationMs);
  // A free hold left running past 99 minutes has more digits.
  const fittedSize = (fontSize * STANDARD_DISPLAY_LENGTH) / text.length;
  return (
    <View accessible role="timer" className="flex-row items-baseline">
      <Text
        variant="display"
        allowFontScaling={false}
        className="text-white"
        style={getDigitStyle(fittedSize)}
      >
        {text.slice(0, -2)}
      </Text>
      <Text
        variant="display"
        allowFontScaling={false}
        className="text-white/80"
        style={getDigitStyle(fittedSize * 0.46)}
      >
        {text.slice(-2)}
      </Text>
    </View>
  );
}

export function SessionTimeLeft({ timer }: Props): string {
  const { t } = useTranslation();
  const remainingMs = getSessionRemainingMs(timer, usePhaseElapsedMs(timer, MS_PER_SECOND));
  return t('timer.timeLeft', { time: formatMinutesSeconds(remainingMs) });
}

export function RecordMargin({ timer, recordMs }: Props & { recordMs: number }): string {
  return formatDifference(usePhaseElapsedMs(timer, MS_PER_TENTH) - recordMs);
}
