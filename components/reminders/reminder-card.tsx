import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { listWeekdays } from '@/lib/domain/local-date';
import { useCalendar, useDateFormats } from '@/lib/hooks/use-calendar';
import { useSaveReminder } from '@/lib/hooks/use-reminders';
import type { Reminder } from '@/types/reminder';

import { WeekdayChip } from './weekday-chip';

export function ReminderCard({ reminder }: { reminder: Reminder }): ReactElement {
  const { t } = useTranslation();
  const { firstWeekday } = useCalendar();
  const { formatTimeOfDay, formatWeekday } = useDateFormats();
  const saving = useSaveReminder();

  const isOn = saving.isPending ? saving.variables.enabled : reminder.enabled;
  const time = formatTimeOfDay(reminder);
  const days = reminder.weekdays.map(formatWeekday).join(', ');
  const selectedState = isOn ? 'selected' : 'inactive';

  return (
    <Card className="gap-2 pt-2.5">
      <Touchable
        aria-label={t('reminders.editLabel', { time, days })}
        className="gap-1"
        onPress={() => router.navigate(`/reminders/${reminder.id}`)}
      >
        <Text variant="display" className={isOn ? 'text-5xl' : 'text-5xl text-muted-foreground'}>
          {time}
        </Text>
        <View className="flex-row justify-between">
          {listWeekdays(firstWeekday).map((weekday) => (
            <WeekdayChip
              key={weekday}
              weekday={weekday}
              size={34}
              state={reminder.weekdays.includes(weekday) ? selectedState : 'unselected'}
            />
          ))}
        </View>
      </Touchable>
      <View className="absolute right-4 top-4">
        <Switch
          label={t('reminders.toggleLabel', { time })}
          isOn={isOn}
          onChange={(enabled) => saving.mutate({ ...reminder, enabled })}
        />
      </View>
      {saving.data === 'schedulingFailed' && !isOn && (
        <FieldError message={t('reminders.schedulingError')} />
      )}
    </Card>
  );
}
