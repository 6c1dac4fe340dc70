import type { UseQueryResult } from '@tanstack/react-query';

import { eraseAllData, saveLanguage, saveSettings } from '@/lib/actions/settings';
import { loadSettings, type SettingsChanges } from '@/lib/db/settings';
import { useServices } from '@/lib/services/context';
import type { Language, Settings } from '@/types/settings';

import { useRuntime } from './runtime';
import { type Mutation, useAction, useStoredQuery } from './use-stored-data';

export function useSettings(): UseQueryResult<Settings> {
  return useStoredQuery(['settings'], loadSettings);
}

export function useSaveSettings(): Mutation<SettingsChanges> {
  return useAction(['settings'], saveSettings);
}

export function useSaveLanguage(): Mutation<Language> {
  const { refreshNotifications } = useRuntime();
  return useAction([], async (context, language: Language) => {
    await saveLanguage(context, language);
    refreshNotifications();
  });
}

export function useEraseAllData(): Mutation<void> {
  const { noticeStore } = useRuntime();
  return useAction(['training', 'workouts', 'reminders', 'settings'], async (context) => {
    await eraseAllData(context);
    noticeStore.getState().show('dataErased');
  });
}

export function usePlaySampleBeep(): (volume: number) => void {
  const { sound, logError } = useServices();
  return (volume) => {
    sound
      .prepare()
      .then(() => sound.play('countdown', volume))
      .catch(logError);
  };
}

/** Touch feedback for a changed selection. It follows the vibration setting. */
export function useSelectionFeedback(): () => void {
  const { haptics, logError } = useServices();
  const isVibrationOn = useSettings().data?.vibrationOn ?? false;
  return () => {
    if (isVibrationOn) haptics.playSelectionFeedback().catch(logError);
  };
}
