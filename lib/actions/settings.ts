import { purgeDeletedContent, removeUserData } from '@/lib/db/erase';
import { type SettingsChanges, updateSettings } from '@/lib/db/settings';
import type { Language } from '@/types/settings';

import type { ActionContext } from './context';

export function saveSettings({ database }: ActionContext, changes: SettingsChanges): Promise<void> {
  return database.run((sql) => updateSettings(sql, changes));
}

export async function saveLanguage(
  { services, i18n }: ActionContext,
  language: Language,
): Promise<void> {
  await services.preferences.setLanguage(language);
  await i18n.changeLanguage(language);
}

export function eraseAllData(context: ActionContext): Promise<void> {
  const { services, database } = context;
  return context.enqueueReminderTask(async () => {
    await database.runTransaction(removeUserData);
    await Promise.all([
      database.run(purgeDeletedContent),
      services.notificationScheduler.cancelAll(),
    ]);
  });
}
