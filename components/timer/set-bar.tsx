import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import { createRange } from '@/lib/domain/arrays';
import type { Phase } from '@/types/timer';

/** With more sets, the bar is continuous. */
const MAX_SEGMENT_COUNT = 16;

function Segment({ children }: { children: ReactNode }): ReactElement {
  return <View className="h-1.5 flex-1 overflow-hidden rounded-full bg-white/20">{children}</View>;
}

interface Props {
  setCount: number;
  phase: Phase;
  elapsedMs: DerivedValue<number>;
}

export function SetBar({ setCount, phase, elapsedMs }: Props): ReactElement {
  const { kind, setIndex, durationMs } = phase;
  const isContinuous = setCount > MAX_SEGMENT_COUNT;
  const fillStyle = useAnimatedStyle(() => {
    const holdFraction = kind === 'hold' && durationMs !== null ? elapsedMs.get() / durationMs : 0;
    const scaleX = isContinuous ? (setIndex + holdFraction) / setCount : holdFraction;
    return { transform: [{ scaleX }] };
  });
  const animatedFill = (
    <Animated.View
      style={[{ flex: 1, backgroundColor: 'white', transformOrigin: 'left' }, fillStyle]}
    />
  );

  return (
    <View aria-hidden className="flex-row gap-1">
      {isContinuous ? (
        <Segment>{animatedFill}</Segment>
      ) : (
        createRange(setCount).map((index) => (
          <Segment key={index}>
            {index < setIndex && <View className="flex-1 bg-white" />}
            {index === setIndex && animatedFill}
          </Segment>
        ))
      )}
    </View>
  );
}
