import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { StackContent } from '@/components/layout/screen-content';
import { DeleteButton } from '@/components/shared/delete-button';
import { UnsavedChangesGuard } from '@/components/shared/unsaved-changes-guard';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { listWeekdays } from '@/lib/domain/local-date';
import { toggleWeekday } from '@/lib/domain/reminders';
import { useCalendar, useDateFormats } from '@/lib/hooks/use-calendar';
import { useDeleteReminder, useSaveReminder } from '@/lib/hooks/use-reminders';
import { useServices } from '@/lib/services/context';
import { useIsSmallWindow } from '@/lib/theme/window';
import type { TimeOfDay, Weekday } from '@/types/calendar';
import type { ReminderInput } from '@/types/reminder';

import { WeekdayChip } from './weekday-chip';

interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

function TimeField({ value, onChange }: FieldProps<TimeOfDay>): ReactElement {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const { uses24HourClock } = useCalendar();
  const time = useDateFormats().formatTimeOfDay(value);
  return (
    <Card className="items-center px-0">
      <TimePicker
        value={value}
        onChange={onChange}
        uses24HourClock={uses24HourClock}
        label={t('reminders.changeTime', { time })}
      >
        <View className="rounded-2xl bg-accent px-6 py-2">
          <Text
            variant="display"
            allowFontScaling={false}
            className="text-6xl text-accent-foreground"
          >
            {time}
          </Text>
        </View>
      </TimePicker>
    </Card>
  );
}

function WeekdaysField({ value, onChange }: FieldProps<Weekday[]>): ReactElement {
  const { firstWeekday } = useCalendar();
  const { formatWeekday } = useDateFormats();
  const isSmallWindow = useIsSmallWindow();
  return (
    // The larger negative margin makes room for seven 44 pt targets on a 320 pt screen.
    <View className={`flex-row justify-between ${isSmallWindow ? '-mx-2.5' : '-mx-0.5'}`}>
      {listWeekdays(firstWeekday).map((weekday) => (
        <Touchable
          key={weekday}
          role="checkbox"
          aria-label={formatWeekday(weekday)}
          aria-checked={value.includes(weekday)}
          className="items-center justify-center"
          onPress={() => onChange(toggleWeekday(value, weekday))}
        >
          <WeekdayChip
            weekday={weekday}
            size={40}
            state={value.includes(weekday) ? 'selected' : 'unselected'}
          />
        </Touchable>
      ))}
    </View>
  );
}

interface Props {
  initialReminder: ReminderInput;
  isNew: boolean;
}

export function ReminderEditor({ initialReminder, isNew }: Props): ReactElement {
  const { t } = useTranslation();
  const [reminder, setReminder] = useState(initialReminder);
  const saving = useSaveReminder({ hasInlineError: true });
  const deletion = useDeleteReminder();
  const hasWeekdays = reminder.weekdays.length > 0;
  const hasSchedulingFailed = saving.data === 'schedulingFailed';

  const footer = (
    <>
      {saving.isError && <Banner tone="error" message={t('reminders.saveError')} />}
      {hasSchedulingFailed && <Banner tone="error" message={t('reminders.schedulingError')} />}
      <Button
        label={t('common.save')}
        disabled={!hasWeekdays}
        onPress={() => saving.mutate(reminder)}
      />
    </>
  );
  const deleteButton = (
    <DeleteButton
      label={t('reminders.delete')}
      confirmationTitle={t('reminders.deleteTitle')}
      confirmationMessage={t('reminders.deleteMessage')}
      onDelete={() => deletion.mutate(reminder.id)}
    />
  );

  return (
    <Screen
      title={t(isNew ? 'reminders.new' : 'reminders.edit')}
      exit="back"
      action={!isNew && deleteButton}
    >
      <StackContent footer={footer}>
        <Text variant="label">{t('reminders.time')}</Text>
        <TimeField value={reminder} onChange={(time) => setReminder({ ...reminder, ...time })} />
        <Text variant="label" className="pt-1">
          {t('reminders.days')}
        </Text>
        <WeekdaysField
          value={reminder.weekdays}
          onChange={(weekdays) => setReminder({ ...reminder, weekdays })}
        />
        {!hasWeekdays && <FieldError message={t('reminders.noWeekdayError')} />}
      </StackContent>
      <UnsavedChangesGuard
        hasChanges={
          JSON.stringify(reminder) !==
          JSON.stringify(hasSchedulingFailed ? saving.variables : initialReminder)
        }
        isFinished={deletion.isSuccess || (saving.isSuccess && !hasSchedulingFailed)}
      />
    </Screen>
  );
}
