import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { MS_PER_MINUTE, MS_PER_SECOND } from '@/lib/domain/durations';
import { COUNTDOWN_MS } from '@/lib/domain/timer/phases';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface Props {
  size: number;
  color: string;
  elapsedMs: DerivedValue<number>;
  /** null for a free hold. */
  durationMs: number | null;
  recordMs: number | null;
  isRunning: boolean;
  children: ReactNode;
}

/** Empties over a timed phase. In a free hold it fills toward the record, or once a minute. */
function getFilledFraction(
  elapsedMs: number,
  durationMs: number | null,
  recordMs: number | null,
): number {
  'worklet';
  if (durationMs !== null) return Math.max(0, 1 - elapsedMs / durationMs);
  if (recordMs !== null) return Math.min(1, elapsedMs / recordMs);
  return (elapsedMs % MS_PER_MINUTE) / MS_PER_MINUTE;
}

/** 1 at each countdown beep, decaying to 0 by the next. */
function getPulseStrength(elapsedMs: number, durationMs: number | null): number {
  'worklet';
  if (durationMs === null) return 0;
  const remainingMs = durationMs - elapsedMs;
  if (remainingMs <= 0 || remainingMs > COUNTDOWN_MS) return 0;
  return (1 - (elapsedMs % MS_PER_SECOND) / MS_PER_SECOND) ** 2;
}

export function ProgressRing({
  size,
  color,
  elapsedMs,
  durationMs,
  recordMs,
  isRunning,
  children,
}: Props): ReactElement {
  const strokeWidth = size * 0.04;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const pulseScale = useReducedMotion() ? 0 : 0.05;

  const pulse = useDerivedValue(() =>
    isRunning ? getPulseStrength(elapsedMs.get(), durationMs) : 0,
  );
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset:
      circumference * (1 - getFilledFraction(elapsedMs.get(), durationMs, recordMs)),
  }));
  const glowStyle = useAnimatedStyle(() => ({ opacity: pulse.get() * 0.25 }));
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + pulse.get() * pulseScale }],
  }));

  return (
    <Animated.View style={[{ width: size, height: size }, scaleStyle]}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { borderRadius: size / 2, backgroundColor: color },
          glowStyle,
        ]}
      />
      <View aria-hidden style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke="white" strokeOpacity={0.15} />
          <AnimatedCircle
            {...circle}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <View className="absolute inset-0 items-center justify-center">{children}</View>
    </Animated.View>
  );
}
