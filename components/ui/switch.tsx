import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useSelectionFeedback } from '@/lib/hooks/use-settings';
import { mergeClassNames } from '@/lib/theme/merge-class-names';

import { Touchable } from './touchable';

const THUMB_TRAVEL = 20;

interface Props {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: Props): ReactElement {
  const playSelectionFeedback = useSelectionFeedback();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => {
        playSelectionFeedback();
        onChange(!isOn);
      }}
      className="justify-center"
    >
      <View
        className={mergeClassNames(
          'w-12 items-start rounded-full p-[3px]',
          isOn ? 'bg-primary' : 'bg-control',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-[22px] w-[22px] rounded-full bg-white" />
        </Animated.View>
      </View>
    </Touchable>
  );
}
