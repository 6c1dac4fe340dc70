import { useMutationState, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { deleteReminder, type ReminderOutcome, saveReminder } from '@/lib/actions/reminders';
import { listReminders } from '@/lib/db/reminders';
import { useServices } from '@/lib/services/context';
import type { Reminder, ReminderInput } from '@/types/reminder';

import { type Mutation, type MutationOptions, useAction, useStoredQuery } from './use-stored-data';

const SAVE_MUTATION_KEY = ['saveReminder'];

export function useReminders(): UseQueryResult<Reminder[]> {
  return useStoredQuery(['reminders', 'list'], listReminders);
}

export function useSaveReminder(
  options: MutationOptions = {},
): Mutation<ReminderInput, ReminderOutcome> {
  return useAction(['reminders'], saveReminder, { ...options, mutationKey: SAVE_MUTATION_KEY });
}

/** Calls one of the SystemSettings functions, and reports a failure. */
export function useOpenSystemScreen(): (open: () => Promise<void>) => void {
  return useAction([], (_context, open: () => Promise<void>) => open()).mutate;
}

export function useDeleteReminder(): Mutation<string> {
  return useAction(['reminders'], deleteReminder);
}

/**
 * true when permission is missing and that matters: a reminder is on, or the user just tried to
 * turn one on. The status alone is not enough, as Android reports "denied" before it has asked.
 */
export function useIsPermissionMissing(reminders: readonly Reminder[]): boolean {
  const { notificationScheduler } = useServices();
  const { data: permission } = useQuery({
    queryKey: ['reminders', 'permission'],
    queryFn: () => notificationScheduler.getPermission(),
  });
  const outcomes = useMutationState({
    filters: { mutationKey: SAVE_MUTATION_KEY },
    select: (mutation) => mutation.state.data,
  });
  const isNeeded =
    outcomes.includes('permissionDenied') || reminders.some((reminder) => reminder.enabled);
  return isNeeded && permission !== undefined && permission !== 'granted';
}
