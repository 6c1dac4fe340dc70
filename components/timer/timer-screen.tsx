import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { getItem } from '@/lib/domain/arrays';
import { getCurrentPhase, isPastRecord } from '@/lib/domain/timer/selectors';
import { useSessionCommands } from '@/lib/hooks/use-active-session';
import { useBackButton } from '@/lib/hooks/use-back-button';
import { formatExerciseName } from '@/lib/i18n/labels';
import { type TimerPalette, timerPalettes } from '@/lib/theme/colors';
import { useIsSmallWindow } from '@/lib/theme/window';
import type { TimerSession } from '@/types/active-session';
import type { ActiveTimer } from '@/types/timer';

import { InfoPanel } from './info-panel';
import { SetBar } from './set-bar';
import { SessionTimeLeft } from './time-readouts';
import { TimerControls } from './timer-controls';
import { TimerDial } from './timer-dial';
import { useAnimatedElapsedMs } from './use-animated-elapsed';

const CROSS_FADE_MS = 250;

function getPalette(timer: ActiveTimer): TimerPalette {
  if (timer.status === 'paused') return timerPalettes.paused;
  return isPastRecord(timer)
    ? timerPalettes.pastRecord
    : timerPalettes[getCurrentPhase(timer).kind];
}

export function TimerScreen({ session }: { session: TimerSession }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isSmallWindow = useIsSmallWindow();
  const { pause, resume, stop } = useSessionCommands();
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);

  const { plan, timer } = session;
  const phase = getCurrentPhase(timer);
  const isPaused = timer.status === 'paused';
  const isFreeSession = plan.origin.source === 'free';
  const isFreeHold = phase.durationMs === null;
  const { background, ring } = getPalette(timer);
  const phaseLabel = isPaused ? t('timer.paused') : t(`timer.phases.${phase.kind}`);
  const exerciseName = formatExerciseName(t, getItem(plan.sets, phase.setIndex));
  const setPosition = t('timer.setPosition', { set: phase.setIndex + 1, total: plan.sets.length });

  const elapsedMs = useAnimatedElapsedMs(timer);
  const backgroundStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(background, { duration: CROSS_FADE_MS }),
  }));
  useAnnouncement(`${phaseLabel}. ${exerciseName}. ${setPosition}`);

  function requestStop(): void {
    // During prep there is nothing to lose.
    if (phase.kind === 'prep') {
      stop();
      return;
    }
    pause();
    setIsConfirmingStop(true);
  }
  useBackButton(requestStop);

  return (
    <Animated.View
      style={[{ flex: 1, paddingTop: insets.top, paddingBottom: insets.bottom }, backgroundStyle]}
    >
      <StatusBar style="light" />
      <View className={`flex-1 px-5 ${isSmallWindow ? 'gap-2.5 py-2' : 'gap-6 pb-2 pt-4'}`}>
        <View className="gap-2">
          <View className="flex-row justify-between gap-3">
            <Text variant="label" isCompact className="text-white">
              {setPosition}
            </Text>
            <Text variant="label" isCompact className="text-white/90">
              {isFreeSession ? t('timer.freeHold') : <SessionTimeLeft timer={timer} />}
            </Text>
          </View>
          {!isFreeSession && (
            <SetBar setCount={plan.sets.length} phase={phase} elapsedMs={elapsedMs} />
          )}
        </View>
        <Text
          role="heading"
          variant="heading"
          isCompact
          className="text-center text-2xl text-white"
        >
          {exerciseName}
        </Text>
        <TimerDial session={session} phaseLabel={phaseLabel} color={ring} elapsedMs={elapsedMs} />
        <InfoPanel session={session} />
        <TimerControls
          isPaused={isPaused}
          isFreeHold={isFreeHold}
          backgroundColor={background}
          onStop={isFreeHold ? stop : requestStop}
        />
      </View>
      {isConfirmingStop && (
        <ConfirmDialog
          title={t('timer.stopTitle')}
          message={t('timer.stopMessage')}
          confirmLabel={t('timer.stopConfirm')}
          cancelLabel={t('timer.keepGoing')}
          onConfirm={stop}
          onCancel={() => {
            setIsConfirmingStop(false);
            resume();
          }}
          onDismiss={() => setIsConfirmingStop(false)}
        />
      )}
    </Animated.View>
  );
}
