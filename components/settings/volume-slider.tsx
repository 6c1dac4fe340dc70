import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlaySampleBeep } from '@/lib/hooks/use-settings';
import { useThemeColors } from '@/lib/theme/use-theme-colors';

const VOLUME_STEP = 0.1;

interface Props {
  volume: number;
  isDisabled: boolean;
  onChange: (volume: number) => void;
}

export function VolumeSlider({ volume, isDisabled, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const playSampleBeep = usePlaySampleBeep();

  // onValueChange, because a screen reader's adjustment fires no onSlidingComplete.
  function changeVolume(value: number): void {
    const roundedVolume = Number(value.toFixed(1));
    if (roundedVolume === volume) return;
    playSampleBeep(roundedVolume);
    onChange(roundedVolume);
  }

  return (
    <Slider
      accessibilityLabel={t('settings.volume')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(volume * 100)}
      style={{ width: '46%', height: 44, opacity: isDisabled ? 0.4 : 1 }}
      value={volume}
      step={VOLUME_STEP}
      disabled={isDisabled}
      tapToSeek
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.control}
      thumbTintColor={colors.accentForeground}
      onValueChange={changeVolume}
    />
  );
}
