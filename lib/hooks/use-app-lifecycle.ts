import { useEffect } from 'react';

import { getMsUntilMidnight } from '@/lib/domain/local-date';

import type { Runtime } from './runtime';

/** Keeps the session, the date and the reminders current across midnight and app state changes. */
export function useAppLifecycle(runtime: Runtime): void {
  useEffect(() => {
    const { appState, clock } = runtime.context.services;
    const { commands } = runtime.sessionStore.getState();
    let midnightTimeout: ReturnType<typeof setTimeout> | undefined;

    function refreshCalendar(): void {
      runtime.calendarStore.getState().refresh();
      clearTimeout(midnightTimeout);
      const now = clock.toLocalTime(clock.read().wallMs);
      midnightTimeout = setTimeout(refreshCalendar, getMsUntilMidnight(now));
    }

    refreshCalendar();
    runtime.refreshNotifications();
    const unsubscribe = appState.subscribe((visibility) => {
      if (visibility === 'background') {
        commands.enterBackground();
        return;
      }
      commands.enterForeground();
      refreshCalendar();
      runtime.refreshNotifications();
      // Rereads the notification permission, which the user can revoke in the system settings.
      void runtime.refreshData('reminders');
    });

    return () => {
      clearTimeout(midnightTimeout);
      unsubscribe();
    };
  }, [runtime]);
}
