import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { getItem } from '@/lib/domain/arrays';
import { formatHoldTime, formatMinutesSeconds } from '@/lib/domain/durations';
import { getCurrentPhase, getNextPhase, isPastRecord } from '@/lib/domain/timer/selectors';
import { getVariant } from '@/lib/domain/variants';
import { timerPalettes } from '@/lib/theme/colors';
import type { TimerSession } from '@/types/active-session';

import { RecordMargin } from './time-readouts';

interface PanelProps {
  caption?: string;
  text: string;
  leading?: ReactNode;
  value?: ReactNode;
}

function Panel({ caption, text, leading, value }: PanelProps): ReactElement {
  return (
    <View
      accessible
      className="min-h-16 flex-row items-center gap-3 rounded-2xl bg-white/10 px-4 py-2"
    >
      {leading && <View aria-hidden>{leading}</View>}
      <View className="flex-1">
        {caption !== undefined && (
          <Text isCompact className="text-sm text-white/90">
            {caption}
          </Text>
        )}
        <Text variant={caption === undefined ? 'body' : 'title'} isCompact className="text-white">
          {text}
        </Text>
      </View>
      {value !== undefined && (
        <Text variant="display" className="text-3xl text-white">
          {value}
        </Text>
      )}
    </View>
  );
}

interface Props {
  session: TimerSession;
}

function RecordPanel({ session: { plan, timer } }: Props): ReactElement {
  const { t } = useTranslation();
  const isPast = isPastRecord(timer);
  const trophy = <Trophy size={28} color={isPast ? timerPalettes.pastRecord.ring : 'white'} />;
  if (plan.recordMs === null) {
    return <Panel leading={trophy} caption={t('home.noRecord')} text={t('timer.noRecordHint')} />;
  }
  return (
    <Panel
      leading={trophy}
      caption={t(isPast ? 'timer.pastBest' : 'timer.yourBest')}
      text={formatHoldTime(plan.recordMs)}
      value={isPast ? <RecordMargin timer={timer} recordMs={plan.recordMs} /> : undefined}
    />
  );
}

function NextPhasePanel({ session: { plan, timer } }: Props): ReactElement {
  const { t } = useTranslation();
  const nextPhase = getNextPhase(timer);
  if (nextPhase === null)
    return <Panel caption={t('timer.lastSet')} text={t('timer.finishStrong')} />;

  const { variantId, side } = getItem(plan.sets, nextPhase.setIndex);
  const holdText = side ? t(`sides.${side}.hold`) : t(getVariant(variantId).nameKey);
  return (
    <Panel
      caption={t('timer.upNext')}
      text={nextPhase.kind === 'rest' ? t('timer.phases.rest') : holdText}
      value={nextPhase.durationMs === null ? undefined : formatMinutesSeconds(nextPhase.durationMs)}
    />
  );
}

/** The line of context under the ring: a form tip, the next phase, the record or the pause. */
export function InfoPanel({ session }: Props): ReactElement {
  const { t } = useTranslation();
  const { kind, setIndex, durationMs } = getCurrentPhase(session.timer);

  if (session.isRestored) {
    return <Panel caption={t('timer.restoredTitle')} text={t('timer.restoredHint')} />;
  }
  if (session.timer.status === 'paused') {
    return <Panel caption={t(`timer.pausedTitle.${kind}`)} text={t('timer.pausedHint')} />;
  }
  if (kind === 'prep') {
    return <Panel text={t(getVariant(getItem(session.plan.sets, setIndex).variantId).tipKey)} />;
  }
  return durationMs === null ? (
    <RecordPanel session={session} />
  ) : (
    <NextPhasePanel session={session} />
  );
}
