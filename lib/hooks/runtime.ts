import { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { StoreApi } from 'zustand';

import { type ActionContext, createActionContext } from '@/lib/actions/context';
import { rescheduleReminders } from '@/lib/actions/reminders';
import { i18n } from '@/lib/i18n/instance';
import type { Services } from '@/lib/services/types';
import { type ActiveSessionState, createActiveSessionStore } from '@/stores/active-session-store';
import { type CalendarState, createCalendarStore } from '@/stores/calendar-store';
import { createNoticeStore, type NoticeState } from '@/stores/notice-store';

/** The first element of a query key. A write refreshes the scopes that it affects. */
export type DataScope = 'training' | 'workouts' | 'reminders' | 'settings';

/** The objects that live as long as the process. They survive a render error. */
export interface Runtime {
  context: ActionContext;
  sessionStore: StoreApi<ActiveSessionState>;
  calendarStore: StoreApi<CalendarState>;
  noticeStore: StoreApi<NoticeState>;
  refreshData(scope: DataScope): Promise<void>;
  /** Updates the streak and language in the notification texts, without blocking the caller. */
  refreshNotifications(): void;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The default networkMode holds queries and mutations while the device is offline.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export async function createRuntime(
  services: Services,
  queryClient: QueryClient,
): Promise<Runtime> {
  const context = await createActionContext(services, i18n);
  const noticeStore = createNoticeStore();

  function refreshNotifications(): void {
    rescheduleReminders(context).catch(services.logError);
  }

  function refreshData(scope: DataScope): Promise<void> {
    if (scope === 'training') refreshNotifications();
    // An inactive query is dropped, so that its screen never opens with outdated data.
    queryClient.removeQueries({ queryKey: [scope], type: 'inactive' });
    return queryClient.invalidateQueries({ queryKey: [scope] });
  }

  const sessionStore = createActiveSessionStore(context, {
    onTrainingChange: () => void refreshData('training'),
    onNotice: noticeStore.getState().show,
  });
  await sessionStore.getState().commands.restore();

  const calendarStore = createCalendarStore(services);
  return { context, sessionStore, calendarStore, noticeStore, refreshData, refreshNotifications };
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (runtime === null) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}
