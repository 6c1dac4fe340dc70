import type { LucideIcon } from 'lucide-react-native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useSessionCommands } from '@/lib/hooks/use-active-session';
import { useIsSmallWindow } from '@/lib/theme/window';

const LABEL_HEIGHT = 24;

interface Control {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

interface RoundButtonProps extends Control {
  /** The diameter of the main button. */
  rowHeight: number;
  /** Makes this the main button: white, with its icon in this colour. */
  mainIconColor?: string;
}

function RoundButton({
  icon: Glyph,
  label,
  onPress,
  rowHeight,
  mainIconColor,
}: RoundButtonProps): ReactElement {
  const diameter = mainIconColor ? rowHeight : rowHeight * 0.72;
  const iconColor = mainIconColor ?? 'white';
  return (
    <Touchable
      aria-label={label}
      className="max-w-28 flex-1 items-center gap-1.5"
      onPress={onPress}
    >
      <View aria-hidden className="justify-center" style={{ height: rowHeight }}>
        <View
          className={`items-center justify-center rounded-full ${mainIconColor ? 'bg-white' : 'bg-white/15'}`}
          style={{ width: diameter, height: diameter }}
        >
          <Glyph size={diameter * 0.36} color={iconColor} fill={iconColor} />
        </View>
      </View>
      <Text variant="label" isCompact className="text-sm text-white">
        {label}
      </Text>
    </Touchable>
  );
}

interface Props {
  isPaused: boolean;
  isFreeHold: boolean;
  backgroundColor: string;
  onStop: () => void;
}

export function TimerControls({
  isPaused,
  isFreeHold,
  backgroundColor,
  onStop,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { pause, resume, skip } = useSessionCommands();
  const rowHeight = useIsSmallWindow() ? 68 : 96;
  const toggle: Control = isPaused
    ? { icon: Play, label: t('timer.resume'), onPress: resume }
    : { icon: Pause, label: t('timer.pause'), onPress: pause };

  if (isFreeHold) {
    // The same height as the round buttons with their labels, so the ring does not move.
    return (
      <View className="flex-row gap-3" style={{ height: rowHeight + LABEL_HEIGHT }}>
        <Touchable
          className="w-[88px] items-center justify-center gap-1.5 rounded-[28px] bg-white/15"
          onPress={toggle.onPress}
        >
          <toggle.icon size={26} color="white" fill="white" />
          <Text variant="label" isCompact className="text-sm text-white">
            {toggle.label}
          </Text>
        </Touchable>
        <Touchable
          className="flex-1 flex-row items-center justify-center gap-3 rounded-[28px] bg-white"
          onPress={onStop}
        >
          <Square size={26} color={backgroundColor} fill={backgroundColor} />
          <Text variant="heading" isCompact className="text-2xl" style={{ color: backgroundColor }}>
            {t('timer.stop')}
          </Text>
        </Touchable>
      </View>
    );
  }
  return (
    <View className="flex-row justify-center">
      <RoundButton icon={Square} label={t('timer.stop')} onPress={onStop} rowHeight={rowHeight} />
      <RoundButton {...toggle} rowHeight={rowHeight} mainIconColor={backgroundColor} />
      <RoundButton
        icon={SkipForward}
        label={t('timer.skip')}
        onPress={skip}
        rowHeight={rowHeight}
      />
    </View>
  );
}
