import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { NotFoundScreen } from '@/components/shared/not-found-screen';
import { QueryView } from '@/components/shared/query-view';
import { WEEKDAYS } from '@/lib/domain/local-date';
import { useReminders } from '@/lib/hooks/use-reminders';
import { useServices } from '@/lib/services/context';
import type { Reminder } from '@/types/reminder';

import { ReminderEditor } from './reminder-editor';

const NEW_REMINDER = { hour: 7, minute: 0, weekdays: [...WEEKDAYS], enabled: true };

export function NewReminderScreen(): ReactElement {
  // Allocated once, so that a retry or a double tap on Save stores one reminder.
  const [id] = useState(useServices().createId);
  return <ReminderEditor isNew initialReminder={{ ...NEW_REMINDER, id }} />;
}

function StoredReminderEditor({ reminder }: { reminder: Reminder | undefined }): ReactElement {
  // Kept from the first render: a reschedule or the editor's own delete changes the stored row.
  const [initialReminder] = useState(reminder);
  return initialReminder ? (
    <ReminderEditor isNew={false} initialReminder={initialReminder} />
  ) : (
    <NotFoundScreen />
  );
}

export function EditReminderScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryView ignoresRefetchError query={useReminders()}>
      {(reminders) => (
        <StoredReminderEditor reminder={reminders.find((reminder) => reminder.id === id)} />
      )}
    </QueryView>
  );
}
