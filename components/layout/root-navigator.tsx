import { Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useSessionStage } from '@/lib/hooks/use-active-session';
import { useServices } from '@/lib/services/context';
import { useThemeColors } from '@/lib/theme/use-theme-colors';

import { navigateHome } from './navigation';
import { NoticeToast } from './notice-toast';

const SESSION_SCREEN_OPTIONS = { animation: 'fade', gestureEnabled: false } as const;

/**
 * The session's stage decides which routes exist. While there is a session, its screen is the only
 * route, so no link, gesture or notification can leave it; when it ends, the app returns to Home.
 */
export function RootNavigator(): ReactElement {
  const stage = useSessionStage();
  const colors = useThemeColors();
  const isMotionReduced = useReducedMotion();
  const { notificationTaps } = useServices();

  useEffect(() => {
    if (stage !== null) return undefined;
    return notificationTaps.subscribe(navigateHome);
  }, [notificationTaps, stage]);

  return (
    <>
      <Stack
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: colors.background },
          animation: isMotionReduced ? 'fade' : 'default',
        }}
      >
        <Stack.Protected guard={stage === null}>
          <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
          <Stack.Screen
            name="quick-hold"
            options={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
          />
          <Stack.Screen name="program/[id]" />
          <Stack.Screen name="session/[id]" />
          <Stack.Screen name="workout/new" />
          <Stack.Screen name="workout/[id]" />
          <Stack.Screen name="reminders/index" />
          <Stack.Screen name="reminders/new" />
          <Stack.Screen name="reminders/[id]" />
          <Stack.Screen name="settings" />
          <Stack.Screen name="+not-found" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'timer'}>
          <Stack.Screen name="(session)/timer" options={SESSION_SCREEN_OPTIONS} />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'summary'}>
          <Stack.Screen name="(session)/summary" options={SESSION_SCREEN_OPTIONS} />
        </Stack.Protected>
      </Stack>
      <NoticeToast />
    </>
  );
}
