import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/layout/screen';
import { StackContent } from '@/components/layout/screen-content';
import { AddButton } from '@/components/shared/add-button';
import { EmptyState } from '@/components/shared/empty-state';
import { QueryView } from '@/components/shared/query-view';
import { Banner } from '@/components/ui/banner';
import { MAX_REMINDER_COUNT } from '@/lib/domain/reminders';
import {
  useIsPermissionMissing,
  useOpenSystemScreen,
  useReminders,
} from '@/lib/hooks/use-reminders';
import { useServices } from '@/lib/services/context';
import type { Reminder } from '@/types/reminder';

import { ReminderCard } from './reminder-card';

function openNewReminder(): void {
  router.navigate('/reminders/new');
}

function ReminderList({ reminders }: { reminders: readonly Reminder[] }): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { openAppSettings, openExactAlarmSettings } = useServices().systemSettings;
  const openSystemScreen = useOpenSystemScreen();
  const isPermissionMissing = useIsPermissionMissing(reminders);
  const isAtLimit = reminders.length >= MAX_REMINDER_COUNT;

  return (
    <>
      {/* Outside the scroll view, so that it is visible from any toggle. */}
      {isPermissionMissing && (
        <View className="px-4 pb-2 pt-1">
          <Banner
            tone="record"
            icon={BellOff}
            message={t('reminders.permissionOff')}
            action={{
              label: t('reminders.openSettings'),
              onPress: () => openSystemScreen(openAppSettings),
            }}
          />
        </View>
      )}
      <StackContent>
        {isAtLimit && (
          <Banner icon={Info} message={t('reminders.limit', { max: MAX_REMINDER_COUNT })} />
        )}
        {reminders.map((reminder) => (
          <ReminderCard key={reminder.id} reminder={reminder} />
        ))}
        {openExactAlarmSettings && (
          <Banner
            icon={AlarmClock}
            message={t('reminders.exactAlarms')}
            action={{
              label: t('reminders.exactAlarmsAction'),
              onPress: () => openSystemScreen(openExactAlarmSettings),
            }}
          />
        )}
        <View className="h-14" />
      </StackContent>
      {!isAtLimit && (
        <AddButton label={t('reminders.add')} bottomInset={bottom} onPress={openNewReminder} />
      )}
    </>
  );
}

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('reminders.title')} exit="back">
      <QueryView query={useReminders()}>
        {(reminders) =>
          reminders.length === 0 ? (
            <EmptyState
              illustration={Bell}
              title={t('reminders.emptyTitle')}
              message={t('reminders.emptyMessage')}
              action={{ label: t('reminders.add'), icon: Plus, onPress: openNewReminder }}
            />
          ) : (
            <ReminderList reminders={reminders} />
          )
        }
      </QueryView>
    </Screen>
  );
}
