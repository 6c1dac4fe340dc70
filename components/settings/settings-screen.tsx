import { router } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Bell from 'lucide-react-native/icons/bell';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { StackContent } from '@/components/layout/screen-content';
import { QueryView } from '@/components/shared/query-view';
import { Separator } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { type Option, OptionGroup } from '@/components/ui/option-group';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useLanguage } from '@/lib/hooks/use-calendar';
import { useReminders } from '@/lib/hooks/use-reminders';
import { useSaveLanguage, useSaveSettings, useSettings } from '@/lib/hooks/use-settings';
import { useIsLargeText } from '@/lib/theme/window';
import { version } from '@/package.json';
import type { Language, PrepSec, Settings } from '@/types/settings';

import { EraseButton } from './erase-button';
import { SettingRow, SettingSection } from './setting-row';
import { VolumeSlider } from './volume-slider';

const PREP_OPTIONS: readonly PrepSec[] = [0, 3, 5, 10];

/** Each language is named in itself. */
const LANGUAGE_OPTIONS: readonly Option<Language>[] = [
  { value: 'en', label: 'English' },
  { value: 'sr', label: 'Srpski' },
];

function RemindersLink(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const enabledCount = useReminders().data?.filter((reminder) => reminder.enabled).length ?? 0;
  return (
    <Touchable onPress={() => router.navigate('/reminders')}>
      <SettingRow icon={Bell} label={t('reminders.title')}>
        {enabledCount > 0 && !isLargeText && (
          <Text variant="caption" isCompact>
            {t('settings.remindersOn', { count: enabledCount })}
          </Text>
        )}
        <Icon icon={ChevronRight} size={18} color="mutedForeground" />
      </SettingRow>
    </Touchable>
  );
}

function SettingsContent({ storedSettings }: { storedSettings: Settings }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { mutate: saveLanguage } = useSaveLanguage();
  const { mutate: saveSettings, isPending, variables } = useSaveSettings();
  // A change shows at once, and reverts if its write fails.
  const settings = isPending ? { ...storedSettings, ...variables } : storedSettings;

  return (
    <StackContent>
      <SettingSection title={t('settings.feedbackSection')}>
        <SettingRow icon={Volume2} label={t('settings.sound')}>
          <Switch
            label={t('settings.sound')}
            isOn={settings.soundOn}
            onChange={(soundOn) => saveSettings({ soundOn })}
          />
        </SettingRow>
        <Separator />
        <SettingRow icon={AudioLines} label={t('settings.volume')}>
          <VolumeSlider
            volume={settings.volume}
            isDisabled={!settings.soundOn}
            onChange={(volume) => saveSettings({ volume })}
          />
        </SettingRow>
        <Separator />
        <SettingRow icon={Vibrate} label={t('settings.vibration')}>
          <Switch
            label={t('settings.vibration')}
            isOn={settings.vibrationOn}
            onChange={(vibrationOn) => saveSettings({ vibrationOn })}
          />
        </SettingRow>
      </SettingSection>
      <SettingSection title={t('settings.trainingSection')}>
        <SettingRow icon={Hourglass} label={t('settings.prep')} />
        <View className="pb-3">
          <OptionGroup
            label={t('settings.prep')}
            options={PREP_OPTIONS.map((value) => ({
              value,
              label: value === 0 ? t('settings.prepOff') : `${value} s`,
            }))}
            value={settings.prepSec}
            onChange={(prepSec) => saveSettings({ prepSec })}
          />
        </View>
        <Separator />
        <RemindersLink />
      </SettingSection>
      <SettingSection title={t('settings.language')}>
        <View className="py-3">
          <OptionGroup
            label={t('settings.language')}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={(value) => saveLanguage(value)}
          />
        </View>
      </SettingSection>
      <EraseButton />
      <Text variant="caption" className="text-center">
        {`${t('settings.privacy')}\nPlankline ${version}`}
      </Text>
    </StackContent>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')} exit="back">
      <QueryView query={useSettings()}>
        {(settings) => <SettingsContent storedSettings={settings} />}
      </QueryView>
    </Screen>
  );
}
