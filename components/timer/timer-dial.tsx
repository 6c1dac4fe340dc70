import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

import { PlankFigure } from '@/components/shared/plank-figure';
import { Text } from '@/components/ui/text';
import { getItem } from '@/lib/domain/arrays';
import { getCurrentPhase } from '@/lib/domain/timer/selectors';
import type { TimerSession } from '@/types/active-session';

import { ProgressRing } from './progress-ring';
import { TimeDisplay } from './time-readouts';

const MAX_RING_SIZE = 420;
const HORIZONTAL_MARGIN = 42;

interface Props {
  session: TimerSession;
  phaseLabel: string;
  color: string;
  elapsedMs: DerivedValue<number>;
}

/** The ring and its content, scaled to the space that the rest of the screen leaves. */
export function TimerDial({ session, phaseLabel, color, elapsedMs }: Props): ReactElement {
  const { plan, timer } = session;
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const [availableHeight, setAvailableHeight] = useState(windowHeight * 0.45);
  const size = Math.min(MAX_RING_SIZE, windowWidth - HORIZONTAL_MARGIN, availableHeight);
  const { setIndex, durationMs } = getCurrentPhase(timer);
  const { variantId, side } = getItem(plan.sets, setIndex);

  return (
    <View
      className="flex-1 items-center justify-center"
      onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
    >
      <ProgressRing
        size={size}
        color={color}
        elapsedMs={elapsedMs}
        durationMs={durationMs}
        recordMs={plan.recordMs}
        isRunning={timer.status === 'running'}
      >
        <Text
          variant="display"
          allowFontScaling={false}
          className="uppercase"
          style={{
            color,
            fontSize: size * 0.1,
            lineHeight: size * 0.12,
            letterSpacing: size * 0.012,
            marginBottom: size * -0.035,
          }}
        >
          {phaseLabel}
        </Text>
        <TimeDisplay timer={timer} fontSize={size * (116 / 348)} />

        <PlankFigure
          variantId={variantId}
          side={side}
          width={size * 0.32}
          color="primaryForeground"
        />
      </ProgressRing>
    </View>
  );
}
